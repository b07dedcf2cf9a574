// Reads one file in a process of its own, and prints why it was refused and the most memory held.
import { peakMb } from '@/scripts/bench/measure';
import { fileFromPath } from '@/services/device/picked-file.node';
import { readFile, unattended } from '@/services/import/read-file';

fileFromPath(process.argv[2])
  .then((file) => readFile(file, unattended('passphrase')))
  .then(
    () => null,
    (error) => error.key ?? String(error),
  )
  .then((cause) => console.log(JSON.stringify({ cause, peakMb: peakMb() })));
