import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { resolveArgumentPath, runCommand } from '../src/commands/runCommand.js';
import { readJsonLines } from './languageExamples.js';
import { printDraftScores } from './scoreDrafts.js';
import { printQuestionScores } from './scoreQuestions.js';

const EXAMPLES_DIRECTORY = new URL('language/', import.meta.url);
const HELD_OUT_SUFFIX = '-held-out.jsonl';

async function listHeldOutFiles(): Promise<string[]> {
  const fileNames = (await readdir(EXAMPLES_DIRECTORY)).filter(name => name.endsWith(HELD_OUT_SUFFIX));
  if (fileNames.length === 0)
    throw new Error(`No *${HELD_OUT_SUFFIX} file in evaluation/language; pass a file`);
  return fileNames.map(name => fileURLToPath(new URL(name, EXAMPLES_DIRECTORY)));
}

async function readExampleKeys(filePath: string): Promise<string[]> {
  const [firstExample] = await readJsonLines(filePath);
  return Object.keys(firstExample ?? {});
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { 'list-errors': { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const filePaths = positionals.length > 0 ? positionals.map(resolveArgumentPath) : await listHeldOutFiles();
  const reportOptions = { listsErrors: values['list-errors'] };
  for (const filePath of filePaths) {
    const keys = await readExampleKeys(filePath);
    if (keys.includes('prompt')) await printDraftScores(filePath, reportOptions);
    else if (keys.includes('question')) await printQuestionScores(filePath, reportOptions);
    else throw new Error(`${filePath}: expected lines of {prompt, expected} or {question, topics}`);
  }
});
