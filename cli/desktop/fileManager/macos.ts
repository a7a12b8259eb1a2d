import path from 'node:path';
import { build as buildPropertyList } from 'plist';
import { FILE_MANAGER_ACTIONS, createShellCommand, type CliLocation, type FileManagerIntegration } from './actions';
import { createFileIntegration } from './installedFiles';

/** Automator's "Pass input: as arguments". */
const INPUT_AS_ARGUMENTS = 1;

function createServiceInfo(title: string): string {
  const service = {
    NSMenuItem: { default: title },
    NSMessage: 'runWorkflowAsService',
    NSRequiredContext: { NSApplicationIdentifier: 'com.apple.finder' },
    NSSendFileTypes: ['com.adobe.pdf'],
    NSIconName: 'NSActionTemplate',
  };
  return buildPropertyList({ NSServices: [service] });
}

function createWorkflow(command: string): string {
  const textList = { Container: 'List', Types: ['com.apple.cocoa.string'] };
  const action = {
    ActionBundlePath: '/System/Library/Automator/Run Shell Script.action',
    ActionName: 'Run Shell Script',
    ActionParameters: {
      COMMAND_STRING: command,
      CheckedForUserDefaultShell: true,
      inputMethod: INPUT_AS_ARGUMENTS,
      shell: '/bin/sh',
      source: '',
    },
    AMAccepts: { ...textList, Optional: true },
    AMProvides: textList,
    AMActionVersion: '2.0.3',
    BundleIdentifier: 'com.apple.RunShellScript',
    'Class Name': 'RunShellScriptAction',
  };
  return buildPropertyList({
    AMDocumentVersion: '2',
    actions: [{ action }],
    connectors: {},
    workflowMetaData: {
      serviceApplicationBundleID: 'com.apple.finder',
      serviceInputTypeIdentifier: 'com.apple.Automator.fileSystemObject.PDF',
      serviceOutputTypeIdentifier: 'com.apple.Automator.nothing',
      workflowTypeIdentifier: 'com.apple.Automator.servicesMenu',
    },
  });
}

/** One Automator Quick Action for each Finder menu item. */
export function createMacosIntegration(cli: CliLocation, homeDirectory: string): FileManagerIntegration {
  const files = new Map<string, string>();
  const bundlePaths = FILE_MANAGER_ACTIONS.map((action) => {
    const bundlePath = path.join(homeDirectory, 'Library/Services', `${action.title}.workflow`);
    files.set(path.join(bundlePath, 'Contents/Info.plist'), createServiceInfo(action.title));
    files.set(path.join(bundlePath, 'Contents/document.wflow'), createWorkflow(createShellCommand(cli, action)));
    return bundlePath;
  });
  return createFileIntegration(files, bundlePaths);
}
