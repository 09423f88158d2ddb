const { existsSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');
const insertAfter = require('./insertAfter');

const CONTROLLER = 'ShareViewController.swift';

// A task that nothing waits for, from its opening line to the brace at the same depth.
const LOOSE_TASK = /^( +)(Task\.detached \{|Task \{ @MainActor in)\n([^]*?)^\1\}$/gm;

const awaitTasks = (source) =>
  source.replace(
    LOOSE_TASK,
    (_task, indent, opening, body) => `${indent}await ${opening}\n${awaitTasks(body)}${indent}}.value`,
  );

const TEXT_WITH_LINKS = `    var type = type
    if !sharedText.isEmpty && (type == .text || type == .weburl) {
      let parts: [String] = sharedText + sharedWebUrl.map { $0.url }
      let userDefaults = UserDefaults(suiteName: hostAppGroupIdentifier)
      userDefaults?.set([parts.joined(separator: "\\n")], forKey: sharedKey)
      userDefaults?.synchronize()
      type = .text
    }
`;

// expo-share-intent's iOS extension loads a share's items all at once, and hands over what it has when the last in
// the list is ready: slower photos are dropped and the rest shuffled. It also keeps only the last item's kind, so
// words with a link lose one or the other. Here the items load in turn, and words and links go over as one text.
module.exports = (config) =>
  withFinalizedMod(config, [
    'ios',
    (mod) => {
      const ios = mod.modRequest.platformProjectRoot;
      const file = readdirSync(ios)
        .map((folder) => path.join(ios, folder, CONTROLLER))
        .find((candidate) => existsSync(candidate));
      const inTurn = awaitTasks(readFileSync(file, 'utf8'));
      writeFileSync(file, insertAfter(inTurn, /func redirectToHostApp\(type: RedirectType\) \{\n/, TEXT_WITH_LINKS));
      return mod;
    },
  ]);
