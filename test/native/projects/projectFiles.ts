import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parse as parseXcodeProject} from '@bacons/xcode/json';
import {DOMParser} from '@xmldom/xmldom';
import type {Document, Element} from '@xmldom/xmldom';
import {parse as parsePlist} from 'plist';

/** An entry of `objects` in project.pbxproj. Each `isa` has some of the fields. */
interface XcodeObject {
  isa: string;
  name?: string;
  path: string;
  fileRef: string;
  files: string[];
  buildPhases: string[];
  buildSettings: Record<string, string>;
}

export const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const INFO_PLIST_PATH = 'ios/Headnote/Info.plist';
export const XCODE_PROJECT_PATH = 'ios/Headnote.xcodeproj/project.pbxproj';

export function resolvePath(path: string): string {
  return join(__dirname, '../../..', path);
}

export function readText(path: string): string {
  return readFileSync(resolvePath(path), 'utf8');
}

export function readPlist(path: string): Record<string, unknown> {
  return parsePlist(readText(path));
}

export function readXml(path: string): Document {
  return new DOMParser().parseFromString(readText(path), 'text/xml');
}

/** Returns the attributes of each `tagName` element, without namespace prefixes. */
export function listAttributes(
  parent: Document | Element,
  tagName: string,
): Record<string, string>[] {
  return Array.from(parent.getElementsByTagName(tagName), element =>
    Object.fromEntries(
      Array.from(element.attributes, ({localName, value}) => [
        localName,
        value,
      ]),
    ),
  );
}

export const xcodeObjects = parseXcodeProject(readText(XCODE_PROJECT_PATH))
  .objects as Record<string, XcodeObject>;

export function listXcodeObjects(isa: string): XcodeObject[] {
  return Object.values(xcodeObjects).filter(object => object.isa === isa);
}

export function listBuildPhasePaths(isa: string): string[] {
  const [{files}] = listXcodeObjects(isa);
  return files.map(id => xcodeObjects[xcodeObjects[id].fileRef].path);
}

/** Returns the value in each build configuration that sets `settingName`. */
export function listBuildSettings(settingName: string): string[] {
  return listXcodeObjects('XCBuildConfiguration').flatMap(
    ({buildSettings}) => buildSettings[settingName] ?? [],
  );
}
