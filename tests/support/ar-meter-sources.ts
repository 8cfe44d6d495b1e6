import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LIB_DIRECTORY = path.resolve(__dirname, '../../lib');
export const MODULE_DIRECTORY = path.join(LIB_DIRECTORY, 'native/ar-meter');

// ast-grep allows one registration per process, so only one test file may call `parseSources`.
export function parseSources() {
  registerDynamicLanguage({ swift, kotlin });
  return {
    swift: parseDirectory('swift', '.swift', 'ios'),
    kotlin: parseDirectory('kotlin', '.kt', 'android/src/main/java/expo/modules/armeter'),
    contract: parseFile('TypeScript', path.join(LIB_DIRECTORY, 'ar/contract.ts')),
  };
}

function parseFile(language, filePath) {
  return parse(language, readFileSync(filePath, 'utf8')).root();
}

function parseDirectory(language, extension, relativePath) {
  const directory = path.join(MODULE_DIRECTORY, relativePath);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith(extension));
  return fileNames.map((fileName) => ({
    fileName,
    root: parseFile(language, path.join(directory, fileName)),
  }));
}

/** Returns line numbers. The parser represents a missing token as a zero-width node. */
export function findSyntaxErrorLines(node) {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findSyntaxErrorLines);
}

function findByKind(node, kind) {
  return node.findAll({ rule: { kind } });
}

function getText(node) {
  return node.text().replaceAll(/["']/g, '');
}

function getFirstChildText(node) {
  return getText(node.child(0));
}

/** Queries the Expo module definition, whose syntax is nearly the same in Swift and Kotlin. */
export function createNativeQueries(files, language) {
  const findAll = (rule) => files.flatMap(({ root }) => root.findAll({ rule }));
  const findCalls = (callee) => findAll({ kind: 'call_expression', regex: `^${callee}\\(` });
  const getArguments = (call) =>
    findByKind(call.find({ rule: { kind: 'value_arguments' } }), 'value_argument');
  const isSwift = language === 'swift';

  return {
    /** Kotlin parses `callee(...) { ... }` as two nested calls, hence the `Set`. */
    getArgumentValues: (callee, index) => {
      const values = findCalls(callee)
        .flatMap((call) => (index === undefined ? getArguments(call) : getArguments(call)[index]))
        .map((argument) => getText(argument.children().at(-1)));
      return [...new Set(values)].sort();
    },

    getDispatcherNames: () =>
      findAll({ kind: 'property_declaration', regex: 'EventDispatcher\\(\\)$' })
        .map((property) => property.find({ rule: { kind: 'simple_identifier' } }).text())
        .sort(),

    getFunctionSignatures: () =>
      findCalls('AsyncFunction')
        .filter((call) => call.text().endsWith('}'))
        .map((call) => {
          const parameterKind = isSwift ? 'lambda_parameter' : 'variable_declaration';
          const parameters = call.findAll({ rule: { kind: parameterKind, regex: ':' } });
          const names = parameters.map(getFirstChildText);
          const scope = names[0] === 'view' ? 'view' : 'module';
          const explicitNames = names.filter((name) => name !== 'view' && name !== 'promise');
          return `${scope}.${getText(getArguments(call)[0])}(${explicitNames})`;
        })
        .sort(),

    getPayloadKeys: () =>
      (isSwift ? findAll({ kind: 'dictionary_literal' }) : findCalls('mapOf'))
        .map((payload) => [...payload.text().matchAll(/"(\w+)"(?::| to )/g)])
        .filter((matches) => matches.length > 0)
        .map((matches) => matches.map((match) => match[1]).sort()),

    getStringLiterals: () =>
      findAll({ kind: isSwift ? 'line_string_literal' : 'string_literal' }).map(getText),
  };
}

export function createContractQueries(root) {
  const findDeclaration = (kind, name) =>
    findByKind(root, kind).find((node) => node.field('name').text() === name);
  const findMembers = (name, kind) =>
    findDeclaration('interface_declaration', name)
      .field('body')
      .children()
      .filter((member) => member.kind() === kind);

  return {
    getPropertyNames: (name) =>
      findMembers(name, 'property_signature').map(getFirstChildText).sort(),

    getMethodNames: (name) => findMembers(name, 'method_signature').map(getFirstChildText).sort(),

    getMethodSignatures: (name, scope) =>
      findMembers(name, 'method_signature').map((method) => {
        const parameterNames = findByKind(method, 'required_parameter').map(getFirstChildText);
        return `${scope}.${getFirstChildText(method)}(${parameterNames})`;
      }),

    getUnionValues: (name) =>
      findByKind(findDeclaration('type_alias_declaration', name), 'literal_type').map(getText),
  };
}
