import type { ModuleName } from '@/domain/operations';

/** The engine module that each command is sure to use. */
export const COMMAND_MODULES = new Map<string, ModuleName>([
  ['compress', 'compress'],
  ['merge', 'pages'],
  ['split', 'pages'],
  ['extract-pages', 'pages'],
  ['delete-pages', 'pages'],
  ['reorder-pages', 'pages'],
  ['rotate-pages', 'pages'],
  ['crop-pages', 'pages'],
  ['watermark', 'pages'],
  ['number-pages', 'pages'],
  ['protect', 'pages'],
  ['remove-password', 'pages'],
  ['sign', 'security'],
  ['scan', 'scan'],
  ['convert', 'convert'],
  ['export', 'export'],
  ['info', 'view'],
]);
