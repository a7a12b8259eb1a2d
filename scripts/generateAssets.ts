// Writes everything under generated/. Metro's configuration runs this before any bundle is made.
import path from 'node:path';
import { buildEnginePage } from './buildEnginePage';
import { collectLicenses } from './collectLicenses';
import { writeGeneratedFile } from './generatedFiles';
import { GENERATED_DIRECTORY } from './paths';

buildEnginePage();
writeGeneratedFile(path.join(GENERATED_DIRECTORY, 'licenses.json'), JSON.stringify(collectLicenses()));
