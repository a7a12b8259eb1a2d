// Writes everything under generated/. Metro's configuration runs this before any bundle is made.
import { buildEnginePage } from './buildEnginePage';

buildEnginePage();
