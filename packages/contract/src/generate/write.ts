import { writeFile } from 'node:fs/promises';
import { generatedSources } from './sources';

for (const [file, source] of await generatedSources()) await writeFile(file, source);
