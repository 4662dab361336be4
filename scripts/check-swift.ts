// Fails on a syntax error in targets/. Type errors require Xcode.
import { globSync, readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

/** The parser recovers with an `ERROR` node, or with an empty leaf for a missing token. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

registerDynamicLanguage({ swift });

const filePaths = globSync('targets/**/*.swift');
if (filePaths.length === 0) throw new Error('targets/ has no Swift file: run from the repository root');

for (const filePath of filePaths) {
  for (const node of findErrorNodes(parse('swift', readFileSync(filePath, 'utf8')).root())) {
    console.error(
      `${filePath}:${node.range().start.line + 1}: syntax error at "${node.text().slice(0, 40)}"`,
    );
    process.exitCode = 1;
  }
}
