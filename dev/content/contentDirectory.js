// CommonJS, because Jest has no import.meta.url and Node's ES modules have no __dirname.
module.exports = __dirname;
