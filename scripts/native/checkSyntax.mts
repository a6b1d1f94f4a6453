import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';
import { listFiles, readText } from './projectFiles.mts';

const PLIST_PATTERN = /\.(plist|entitlements|xcprivacy)$/;

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from an error with an ERROR node, or by inserting an empty token. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
  return node.children().flatMap(findErrorNodes);
}

export function checkSourceSyntax(): string[] {
  return [...listFiles('ios', /\.swift$/), ...listFiles('android', /\.kt$/)].flatMap(filePath => {
    const root = parse(filePath.endsWith('.kt') ? 'kotlin' : 'swift', readText(filePath)).root();
    return findErrorNodes(root).map(
      node => `${filePath}:${node.range().start.line + 1}: syntax error`,
    );
  });
}

export function checkXmlSyntax(): string[] {
  const filePaths = [
    ...listFiles('ios', PLIST_PATTERN),
    ...listFiles('ios', /\.xcscheme$/),
    ...listFiles('android', /\.xml$/),
  ];
  return filePaths.flatMap(filePath => {
    try {
      new DOMParser({ onError: onWarningStopParsing }).parseFromString(
        readText(filePath),
        'text/xml',
      );
      if (PLIST_PATTERN.test(filePath)) plist.parse(readText(filePath));
      return [];
    } catch (error) {
      return [`${filePath}: ${String(error)}`];
    }
  });
}
