import { readdirSync, readFileSync } from 'node:fs';

test.each(['src/calculation', 'src/core'])(
  '%s names none of a tool’s rows',
  (folder) => {
    const files = readdirSync(folder, { recursive: true }).filter(
      (file) => /\.tsx?$/.test(file) && !/words|migrations/.test(file)
    );
    const naming = files.filter((file) =>
      /ticket|segment|deduction/i.test(
        readFileSync(`${folder}/${file}`, 'utf8')
      )
    );
    expect(files.length).toBeGreaterThan(20);
    expect(naming).toEqual([]);
  }
);
