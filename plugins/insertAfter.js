// Adds `code` after the line that `anchor` matches, once. A template that has changed fails the prebuild.
module.exports = function insertAfter(source, anchor, code) {
  if (source.includes(code)) return source;
  if (!anchor.test(source)) throw new Error(`The generated native code no longer has ${anchor}.`);
  return source.replace(anchor, (line) => line + code);
};
