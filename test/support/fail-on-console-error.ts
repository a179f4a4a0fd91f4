import { format } from 'node:util';

// A test that expects an error calls jest.spyOn(console, 'error').mockImplementation().
let messages: string[] = [];

beforeEach(() => {
  messages = [];
  console.error = (...args: unknown[]) => messages.push(format(...args));
});

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join('\n\n')}`);
});
