import type { Refinement } from '../src/backtests/schemas.js';
import { runCommand } from '../src/commands/runCommand.js';
import { FOUL_ALERT, getTips, simulateMatches } from './tips/experiment.js';

const RUN_COUNT = 40;
const MATCH_COUNTS = [1000, 3000];

async function countRuns(
  matchCount: number,
  hasPlantedEffect: boolean,
  isCounted: (tip: Refinement) => boolean,
) {
  let count = 0;
  for (let run = 0; run < RUN_COUNT; run++) {
    const matches = simulateMatches(`evaluation-${run}`, matchCount, { hasPlantedEffect });
    const { refinements } = await getTips(FOUL_ALERT, matches);
    if (refinements.some(tip => tip.kind === 'improve' && isCounted(tip))) count++;
  }
  return `${count} of ${RUN_COUNT}`;
}

await runCommand(async () => {
  const rows = [];
  for (const matchCount of MATCH_COUNTS) {
    rows.push({
      matches: matchCount,
      'claims without an effect': await countRuns(matchCount, false, () => true),
      'finds the planted effect': await countRuns(
        matchCount,
        true,
        tip => tip.draft.scoreState === 'homeLead',
      ),
    });
  }
  console.table(rows);
});
