// Writes the licences that About shows. With --check, fails if they are stale.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT = 'src/features/settings/data/licences.json';
const read = (path) => readFileSync(path, 'utf8');

const licences = Object.keys(JSON.parse(read('package.json')).dependencies).map(
  (name) => {
    const folder = `node_modules/${name}`;
    const text = readdirSync(folder)
      .filter((file) => /^licen[cs]e/i.test(file))
      .sort()
      .map((file) => read(`${folder}/${file}`).trim())
      .join('\n\n')
      .replaceAll('\r', '')
      .replace(/(?<!\n)\n(?!\n) */g, ' ');
    return {
      name,
      licence: JSON.parse(read(`${folder}/package.json`)).license,
      text,
    };
  }
);
const json = `${JSON.stringify(licences, null, 2)}\n`;

if (!process.argv.includes('--check')) writeFileSync(OUTPUT, json);
else if (read(OUTPUT) !== json) throw new Error('Run `npm run licences`.');
