import { defineMessages } from './messages';

export const exportPassphrase = defineMessages({
  en: {
    action: 'Export with a passphrase',
    title: 'Choose a passphrase',
    about:
      'The file is encrypted. Porch opens it with the passphrase, and so does the free tool “age” on a computer.',
    warning:
      'A forgotten passphrase cannot be recovered. Without it, no one can open the file, and Porch keeps no copy of it. Write it down where whoever needs it will find it.',
    label: 'Passphrase',
    hint: 'At least {{least, number}} characters. Several unrelated words are best.',
    repeat: 'Passphrase again',
    show: 'Show the passphrase',
    tooShort: 'Use at least {{least, number}} characters.',
    differs: 'The two passphrases differ.',
    submit: 'Export',
  },
  es: {
    action: 'Exportar con frase de contraseña',
    title: 'Elige una frase de contraseña',
    about:
      'El archivo se cifra. Porch lo abre con la frase, y también la herramienta gratuita «age» en un ordenador.',
    warning:
      'Una frase olvidada no se puede recuperar. Sin ella nadie puede abrir el archivo, y Porch no la guarda. Anótala donde la encuentre quien la necesite.',
    label: 'Frase de contraseña',
    hint: 'Al menos {{least, number}} caracteres. Lo mejor son varias palabras sin relación.',
    repeat: 'Repite la frase',
    show: 'Mostrar la frase',
    tooShort: 'Usa al menos {{least, number}} caracteres.',
    differs: 'Las dos frases no coinciden.',
    submit: 'Exportar',
  },
  de: {
    action: 'Mit Passphrase exportieren',
    title: 'Passphrase wählen',
    about:
      'Die Datei wird verschlüsselt. Porch öffnet sie mit der Passphrase, am Computer auch das freie Programm „age“.',
    warning:
      'Eine vergessene Passphrase lässt sich nicht zurückholen. Ohne sie kann niemand die Datei öffnen, und Porch speichert sie nicht. Schreib sie dort auf, wo sie findet, wer sie braucht.',
    label: 'Passphrase',
    hint: 'Mindestens {{least, number}} Zeichen. Am besten mehrere Wörter ohne Zusammenhang.',
    repeat: 'Passphrase noch einmal',
    show: 'Passphrase zeigen',
    tooShort: 'Nimm mindestens {{least, number}} Zeichen.',
    differs: 'Die beiden Passphrasen sind verschieden.',
    submit: 'Exportieren',
  },
  fr: {
    action: 'Exporter avec une phrase secrète',
    title: 'Choisis une phrase secrète',
    about:
      'Le fichier est chiffré. Porch l’ouvre avec la phrase secrète, tout comme l’outil libre « age » sur un ordinateur.',
    warning:
      'Une phrase secrète oubliée ne peut pas être récupérée. Sans elle, personne ne peut ouvrir le fichier, et Porch ne la garde pas. Note-la là où la trouvera qui en aura besoin.',
    label: 'Phrase secrète',
    hint: 'Au moins {{least, number}} caractères. Le mieux : plusieurs mots sans rapport.',
    repeat: 'Répète la phrase secrète',
    show: 'Afficher la phrase secrète',
    tooShort: 'Utilise au moins {{least, number}} caractères.',
    differs: 'Les deux phrases sont différentes.',
    submit: 'Exporter',
  },
  'pt-BR': {
    action: 'Exportar com frase secreta',
    title: 'Escolha uma frase secreta',
    about:
      'O arquivo é criptografado. O Porch o abre com a frase secreta, assim como a ferramenta gratuita “age” em um computador.',
    warning:
      'Uma frase secreta esquecida não pode ser recuperada. Sem ela ninguém abre o arquivo, e o Porch não a guarda. Anote-a onde quem precisar vá encontrá-la.',
    label: 'Frase secreta',
    hint: 'Pelo menos {{least, number}} caracteres. O melhor são várias palavras sem relação.',
    repeat: 'Repita a frase secreta',
    show: 'Mostrar a frase secreta',
    tooShort: 'Use pelo menos {{least, number}} caracteres.',
    differs: 'As duas frases são diferentes.',
    submit: 'Exportar',
  },
});
