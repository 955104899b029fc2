// Hermes has the ES2023 array methods, except toSorted, which ESLint forbids.
/// <reference lib="es2023.array" />
