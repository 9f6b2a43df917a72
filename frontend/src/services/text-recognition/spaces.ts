// The model, trained mostly on Chinese, runs words together even where it half sees a space.
import type { OrtInferenceSession } from 'paddleocr';

const LIKELY_SPACE = 0.12;
// In clean print a space is far less likely than that, but still stands out from the rest of its line.
const TIMES_USUAL_ODDS = 100;
const TIMES_USUAL_PITCH = 1.1;
// Such faint evidence must not split an amount, or a word's last letters off.
const WORD_ON_EACH_SIDE = /^[a-z]{6}$/i;

/** A thin slice of a line: the odds of every character, from "none" first to the space last. */
type Step = Float32Array;

const spaceOdds = (step: Step) => step.at(-1) ?? 0;

function readAsSpace(step: Step) {
  step[step.length - 1] = spaceOdds(step) + (step[0] ?? 0);
  step[0] = 0;
}

/** What the steps spell. A character that spans several steps counts at its first. */
function charactersIn(steps: Step[], dictionary: string[]) {
  const picks = steps.map((step) => step.indexOf(step.reduce((a, b) => Math.max(a, b))));
  return picks.flatMap((pick, at) =>
    pick > 0 && pick !== picks[at - 1] ? [{ at, text: dictionary[pick - 1] }] : [],
  );
}

function addSpaces(steps: Step[], dictionary: string[]) {
  const usualOdds = steps.map(spaceOdds).sort((a, b) => a - b)[steps.length >> 1] ?? 0;
  steps.filter((step) => spaceOdds(step) >= LIKELY_SPACE).forEach(readAsSpace);

  const characters = charactersIn(steps, dictionary);
  const line = characters.map(({ text }) => text).join('');
  const gaps = characters.slice(1).map(({ at }, before) => steps.slice(characters[before]?.at, at));
  const usualPitch = gaps.flat().length / gaps.length;

  gaps.forEach((gap, before) => {
    const around = line.substring(before - 2, before + 4);
    if (gap.length <= usualPitch * TIMES_USUAL_PITCH || !WORD_ON_EACH_SIDE.test(around)) return;
    gap.filter((step) => spaceOdds(step) > usualOdds * TIMES_USUAL_ODDS).forEach(readAsSpace);
  });
}

/** The recognition model, for one line a call, with its spaces put back. */
export function withSpaces(session: OrtInferenceSession, dictionary: string[]) {
  const run: OrtInferenceSession['run'] = async (feeds) => {
    const outputs = await session.run(feeds);
    for (const { data, dims } of Object.values(outputs)) {
      const [, length = 0, size = 0] = dims;
      const stepAt = (at: number) => (data as Step).subarray(at * size, (at + 1) * size);
      const steps = Array.from({ length }, (_, at) => stepAt(at));
      addSpaces(steps, dictionary);
    }
    return outputs;
  };
  return { inputNames: session.inputNames, outputNames: session.outputNames, run };
}
