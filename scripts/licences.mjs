// Writes the licences that About shows. With --check, fails if they are stale.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT = 'src/features/settings/data/licences.json';
const read = (path) => readFileSync(path, 'utf8');

const MIT_TERMS = /Permission is hereby granted.*/s;

function licenceFiles(folder) {
  return readdirSync(folder)
    .filter((file) => /^licen[cs]e/i.test(file))
    .sort()
    .map((file) => read(`${folder}/${file}`).trim())
    .join('\n\n');
}

/** For a package that names the MIT licence and ships no copy of it. */
function standardTerms({ name, license, author }) {
  if (license !== 'MIT') throw new Error(`${name} has no licence text.`);
  const [terms] = MIT_TERMS.exec(licenceFiles('node_modules/react'));
  return `MIT License\n\nCopyright (c) ${author.replace(/ [(<].*/, '')}\n\n${terms}`;
}

const licences = Object.keys(JSON.parse(read('package.json')).dependencies).map(
  (name) => {
    const folder = `node_modules/${name}`;
    const manifest = JSON.parse(read(`${folder}/package.json`));
    const text = (licenceFiles(folder) || standardTerms(manifest))
      .replaceAll('\r', '')
      .replace(/(?<!\n)\n(?!\n) */g, ' ');
    return {
      name,
      licence: manifest.license,
      text,
    };
  }
);
const json = `${JSON.stringify(licences, null, 2)}\n`;

if (!process.argv.includes('--check')) writeFileSync(OUTPUT, json);
else if (read(OUTPUT) !== json) throw new Error('Run `npm run licences`.');
