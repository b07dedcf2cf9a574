import { createStore, type StoreApi } from 'zustand';

import { i18n } from '@/locales/i18n';
import { chooseFile } from '@/services/device/choose-file';
import type { ChosenFile } from '@/services/device/picked-file';
import type { ImportChoices } from '@/services/import/choices';
import type { Reading } from '@/services/import/format';
import {
  type ImportPlan,
  PlanChanged,
  planImport,
  prepareImport,
  runImport,
  undoImport,
} from '@/services/import/import.service';
import type { Incoming } from '@/services/import/incoming';
import type { ImportResult } from '@/services/import/preview';
import { readFile } from '@/services/import/read-file';
import { describeError } from '@/utils/app-error';
import { Cancelled, Pace, type TaskOptions } from '@/utils/pace';

import { currentContext } from './connection';
import { run } from './run-service';
import { showToast } from './toasts';

export type PreviewStep = {
  name: 'preview';
  fileName: string;
  plan: ImportPlan;
  /** Shown at once. While they are not the plan's, a new plan is being worked out. */
  choices: ImportChoices;
  /** Why the last try did not go through. */
  error: string | null;
  /** Whether leaving would lose an answer. */
  isAnswered?: true;
};

export type DoneStep = { name: 'done'; fileName: string; result: ImportResult };

/** The choices that hold an answer for each of many things. */
type AnswerList = 'memberTargets' | 'runningAnswers' | 'differenceAnswers' | 'restoreAnswers';

export type ImportStep =
  | { name: 'start' }
  | { name: 'reading' | 'importing'; fraction: number }
  | { name: 'passphrase'; wrongOne: string | null; answer(passphrase: string): void }
  | { name: 'system' | 'export'; names: string[]; answer(index: number): void }
  | { name: 'refused'; fileName: string; isUnreadable: boolean; cause: string }
  | PreviewStep
  | DoneStep;

/** The bar starts a little way in, since parsing JSON reports no progress. */
const READING = { name: 'reading', fraction: 0.1 } as const;

/** One visit to the import screen: which step it is at, and the file and work behind that step. */
export class ImportFlow {
  readonly store: StoreApi<ImportStep> = createStore<ImportStep>(() => ({ name: 'start' }));
  /** Where giving up on a file leads: the start, or the summary that offered the photo step. */
  private origin: ImportStep = { name: 'start' };
  private file: ChosenFile | null = null;
  private work = new AbortController();

  constructor(readonly isFirstLaunch: boolean) {}

  async pickFile(): Promise<void> {
    const picked = await run(chooseFile);
    if (picked.ok && picked.value) await this.open(picked.value);
  }

  async open(file: ChosenFile): Promise<void> {
    this.close();
    this.file = file;
    const { signal } = this.work;
    this.show(READING);

    let isUnreadable = true;
    try {
      const incoming = await this.read(file, signal);
      isUnreadable = false;
      const plan = await planImport(currentContext(), incoming, {}, this.stage(signal, 0.8, 1));
      if (signal.aborted) return;
      this.show({ name: 'preview', fileName: file.name, plan, choices: plan.choices, error: null });
    } catch (error) {
      if (signal.aborted) return;
      this.close();
      this.show({
        name: 'refused',
        fileName: file.name,
        isUnreadable,
        cause: describeError(error),
      });
    }
  }

  choose(changes: Partial<ImportChoices>): void {
    const step = this.store.getState();
    if (step.name !== 'preview') return;
    void this.replan({
      ...step,
      choices: { ...step.choices, ...changes },
      error: null,
      isAnswered: true,
    });
  }

  /** Gives one answer of a list, and keeps the others. */
  answer<List extends AnswerList>(
    list: List,
    key: keyof ImportChoices[List],
    answer: ImportChoices[List][keyof ImportChoices[List]],
  ): void {
    const step = this.store.getState();
    if (step.name === 'preview') this.choose({ [list]: { ...step.choices[list], [key]: answer } });
  }

  async confirm(): Promise<void> {
    const step = this.store.getState();
    if (step.name !== 'preview' || step.choices !== step.plan.choices) return;
    const { fileName } = step;
    const task = this.stage(this.restart(), 0, 1);
    this.show({ name: 'importing', fraction: 0 });
    try {
      const result = await runImport(currentContext(), step.plan, { ...task, fileName });
      this.origin = { name: 'done', fileName, result };
      this.giveUp();
    } catch (error) {
      const message = describeError(error);
      if (error instanceof Cancelled) showToast({ message });
      const back = { ...step, error: error instanceof Cancelled ? null : message };
      if (error instanceof PlanChanged)
        await this.replan({ ...back, choices: { ...step.choices } });
      else this.show(back);
    }
  }

  /** An import is only asked to stop: it may be past stopping, and then its summary is the truth. */
  cancel(): void {
    if (this.store.getState().name === 'importing') this.work.abort();
    else this.giveUp();
  }

  async undo(result: ImportResult): Promise<void> {
    if (!(await run(undoImport, result)).ok) return;
    this.origin = { name: 'start' };
    this.giveUp();
    showToast({ message: i18n.t('importResult.undo.done') });
  }

  /** Stops what is running and removes the app's copy of the file. */
  close(): void {
    this.restart();
    this.file?.discard();
    this.file = null;
  }

  private giveUp(): void {
    this.close();
    this.show(this.origin);
  }

  private show(step: ImportStep): void {
    this.store.setState(step, true);
  }

  private restart(): AbortSignal {
    this.work.abort();
    this.work = new AbortController();
    return this.work.signal;
  }

  /** One stretch of the progress bar, which moves forwards only and by whole hundredths. */
  private stage(signal: AbortSignal, from: number, to: number): TaskOptions {
    return {
      signal,
      onProgress: (done) => {
        const step = this.store.getState();
        const fraction = Math.floor((from + done * (to - from)) * 100) / 100;
        if (!signal.aborted && 'fraction' in step && fraction > step.fraction) {
          this.show({ ...step, fraction });
        }
      },
    };
  }

  private ask<Answer>(
    signal: AbortSignal,
    question: (answer: (given: Answer) => void) => ImportStep,
  ): Promise<Answer> {
    return new Promise((resolve, reject) => {
      if (signal.aborted) return reject(new Cancelled());
      signal.addEventListener('abort', () => reject(new Cancelled()));
      this.show(
        question((given) => {
          this.show(READING);
          resolve(given);
        }),
      );
    });
  }

  private async read(file: ChosenFile, signal: AbortSignal): Promise<Incoming> {
    let lastTry: string | null = null;
    const reading: Reading = {
      pace: new Pace(this.stage(signal, READING.fraction, 0.6)),
      askPassphrase: async () =>
        (lastTry = await this.ask<string>(signal, (answer) => ({
          name: 'passphrase',
          wrongOne: lastTry,
          answer,
        }))),
      askSystem: (names) => this.ask(signal, (answer) => ({ name: 'system', names, answer })),
      askExport: (names) => this.ask(signal, (answer) => ({ name: 'export', names, answer })),
    };
    const read = await readFile(file, reading);
    return prepareImport(currentContext(), read, this.stage(signal, 0.6, 0.8));
  }

  private async replan(step: PreviewStep): Promise<void> {
    const signal = this.restart();
    this.show(step);
    try {
      const plan = await planImport(currentContext(), step.plan.incoming, step.choices, { signal });
      if (!signal.aborted) this.show({ ...step, plan, choices: plan.choices });
    } catch (error) {
      if (signal.aborted) return;
      this.show({ ...step, choices: step.plan.choices, error: describeError(error) });
    }
  }
}

export function removesRecords({ preview }: ImportPlan): boolean {
  return Object.values(preview.willRemove ?? {}).some((count) => count > 0);
}
