// Between what a form holds and a year's settings.
import { dequal } from 'dequal/lite';
import * as z from 'zod';

import { amountInput, numberInput, plainAmount, taxYearSchema } from '../../model';
import type { SettingsEdits, TaxSettings } from '../settings';
import type { Question, SettingName, SettingQuestion, Step } from './question';
import { allSteps, STEPS } from './steps';

/** As typed, by each question's name. A list with nothing chosen holds null. */
export type Answers = Record<string, string | boolean | number[] | null>;

const allQuestions = (settings: TaxSettings) =>
  allSteps(settings).flatMap((step) => step.questions);
const defaultOf = (name: SettingName) => taxYearSchema.shape[name].parse(undefined);
const isMoney = ({ kind }: Question) => kind === 'amount' || kind === 'signed-amount';
const isTyped = (question: Question) =>
  isMoney(question) || ['count', 'area', 'percent'].includes(question.kind);

export function answersOf(settings: TaxSettings): Answers {
  const answers: Answers = {};
  for (const question of allQuestions(settings)) {
    const { name, topic } = question;
    const value = settings[name];
    const isGiven = !dequal(value, defaultOf(name));
    if (topic) answers[topic.name] ||= isGiven;

    if (isTyped(question) && !isGiven && !question.required) answers[name] = '';
    else if (typeof value !== 'number') answers[name] = value;
    else answers[name] = isMoney(question) ? plainAmount(value) : String(value);
  }
  return answers;
}

/** Reads one answer by its field's own rule. A blank, or a choice no longer offered, is the default. */
function read(question: SettingQuestion, answer: unknown): { data?: unknown; error?: z.ZodError } {
  const { name, options, required } = question;
  const rule = taxYearSchema.shape[name];
  if (options)
    return rule.safeParse(options.find(({ value }) => value === answer)?.value || undefined);
  if (typeof answer !== 'string') return rule.safeParse(answer);
  if (answer.trim() === '' && !required) return { data: defaultOf(name) };
  if (question.kind === 'count') return rule.safeParse(Number(answer));
  const input = isMoney(question) ? amountInput : numberInput;
  return input(rule as z.ZodType<number, number>).safeParse(answer);
}

/** The settings that the answers give. One that cannot be read yet leaves its setting as it was. */
export function settingsFrom(opened: TaxSettings, answers: Answers): TaxSettings {
  const settings = { ...opened };
  // What a question offers, and whether it applies, follows from the answers before it.
  for (const stepFor of STEPS) {
    for (const index of stepFor(opened).questions.keys()) {
      const question = stepFor(settings).questions[index]!;
      const { name, topic, applies = true } = question;
      const isOpen = applies && (!topic || answers[topic.name]);
      const { data, error } = isOpen ? read(question, answers[name]) : { data: defaultOf(name) };
      if (!error) Object.assign(settings, { [name]: data });
    }
  }
  // A way that was chosen while there was no office says nothing of a new one.
  if (opened.home_office_sqft === 0 && settings.home_office_sqft > 0)
    settings.home_office_method = null;
  return settings;
}

/** Only what changed, so that a save keeps what another device changed meanwhile. */
export const editsFrom = (opened: TaxSettings, answers: Answers): SettingsEdits =>
  Object.fromEntries(
    Object.entries(settingsFrom(opened, answers)).filter(
      ([name, value]) => !dequal(value, opened[name as SettingName]),
    ),
  );

/** Each topic's yes-or-no question, and after a yes the questions that it opens. */
export const unfolded = (questions: Question[], answers: Answers): Question[] =>
  questions.flatMap((question, index) => {
    const { topic } = question;
    if (!topic) return question;
    const opener = questions[index - 1]?.topic === topic ? [] : [topic];
    return answers[topic.name] ? [...opener, question] : opener;
  });

/** The steps and questions that these answers call for. */
export function stepsFor(opened: TaxSettings, answers: Answers, { withRare = true } = {}): Step[] {
  const settings = settingsFrom(opened, answers);
  const isAsked = ({ applies = true, method = 'brackets', rare }: Question) =>
    applies && (method === 'either' || method === settings.method) && (withRare || !rare);
  const checked = (question: SettingQuestion) => ({
    ...question,
    error: read(question, answers[question.name]).error?.issues[0]?.message ?? question.error,
  });

  return allSteps(settings)
    .map((step) => ({
      ...step,
      questions: unfolded(step.questions.filter(isAsked).map(checked), answers),
    }))
    .filter(({ questions }) => questions.length > 0);
}

/** Only the two sizes that give an office its share of the home. Here neither may stay blank. */
export const officeSizeSteps = (opened: TaxSettings, answers: Answers): Step[] =>
  stepsFor(opened, answers).map((step) => ({
    ...step,
    questions: step.questions
      .filter(({ kind }) => kind === 'area')
      .map((question) => ({
        ...question,
        topic: undefined,
        error:
          question.error || (!/[1-9]/.test(String(answers[question.name])) && 'Enter its size'),
      })),
  }));

/** Refuses a form for the errors of the questions that it shows, and for no others. */
export const answersSchema = (stepsOf: (answers: Answers) => Step[]) =>
  z.custom<Answers>().superRefine((answers, context) => {
    for (const { name, error } of stepsOf(answers).flatMap((step) => step.questions)) {
      if (error) context.addIssue({ code: 'custom', path: [name], message: error });
    }
  });
