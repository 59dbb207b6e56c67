// The Functions SDK logs every call at this level. It keeps the method that it
// finds when it loads, so a command imports this module first.
console.debug = (): void => undefined;
