import { describe, expect, it } from 'vitest';
import { environmentSchema, parseEnvironment } from '../src/config.js';

const VARIABLES = {
  DATABASE_URL: 'postgres://localhost/platepin',
  PORT: '4000',
  PUBLIC_URL: 'https://platepin.example/',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Platepin <hello@platepin.example>',
  SIGNING_SECRET: 's'.repeat(32),
  MEDIA_DIRECTORY: '/var/lib/platepin',
};

describe('the environment', () => {
  it('trusts no proxy unless configured', () => {
    expect(parseEnvironment(environmentSchema, VARIABLES).TRUST_PROXY).toBe(0);
  });

  it.each(Object.keys(VARIABLES))('names %s when it is empty', (name) => {
    expect(() => parseEnvironment(environmentSchema, { ...VARIABLES, [name]: '' })).toThrow(
      `${name} is not set`,
    );
  });

  it('reports an invalid secret without its value', () => {
    expect(() => parseEnvironment(environmentSchema, { ...VARIABLES, SIGNING_SECRET: 'short' })).toThrow(
      /^SIGNING_SECRET must have at least 32 characters$/,
    );
  });
});
