import type { Response } from 'express';
import type { ComponentChildren } from 'preact';
import type { Language } from '../../language.js';
import { sendPage } from '../../web/page.js';
import { MESSAGES } from './messages.js';

const STYLES = `
:root { --error: #c22f2f; --error-fill: #fff0f0; }
@media (prefers-color-scheme: dark) { :root { --error: #ff9a93; --error-fill: #3a1d1d; } }
.deletion { display: grid; gap: 20px; max-width: 480px; margin: 24px auto 0; }
.deletion > p { color: var(--secondary-text); }
ul { display: grid; gap: 10px; padding: 16px 16px 16px 34px; border: 1px solid var(--border); border-radius: 20px; }
form { display: grid; gap: 8px; }
label { font-weight: 600; }
input {
  width: 100%; min-height: 52px; padding: 0 16px; border: 1px solid var(--secondary-text); border-radius: 14px;
  background: var(--surface); color: inherit; font: inherit; font-size: 16px;
}
input[aria-invalid] { border-color: var(--error); }
#error { color: var(--error); }
button.button { min-height: 52px; margin-top: 8px; border: 0; font: inherit; font-weight: 700; cursor: pointer; }
button.destructive { background: var(--error-fill); color: var(--error); }
.restart { justify-self: center; padding: 11px; font-weight: 600; }
`;

interface FormState {
  email: string;
  errorMessage?: string;
}

function sendDeletionPage(
  response: Response,
  language: Language,
  title: string,
  body: ComponentChildren,
): void {
  const content = (
    <div className="deletion">
      <h1>{title}</h1>
      {body}
    </div>
  );
  sendPage(response, { language, title, content, styles: STYLES });
}

function getErrorAttributes(errorMessage: string | undefined) {
  return errorMessage ? { 'aria-invalid': true, 'aria-describedby': 'error' } : {};
}

function FieldError({ message }: { message: string | undefined }) {
  return message ? (
    <p id="error" role="alert">
      {message}
    </p>
  ) : null;
}

export function sendEmailPage(
  response: Response,
  language: Language,
  { email, errorMessage }: FormState,
): void {
  const messages = MESSAGES[language];
  sendDeletionPage(
    response,
    language,
    messages.title,
    <>
      <p>{messages.introduction}</p>
      <ul>
        {messages.consequences.map((consequence) => (
          <li key={consequence}>{consequence}</li>
        ))}
      </ul>
      <form method="post">
        <label htmlFor="email">{messages.email}</label>
        <input
          id="email"
          name="email"
          type="email"
          autoComplete="email"
          required
          value={email}
          {...getErrorAttributes(errorMessage)}
        />
        <FieldError message={errorMessage} />
        <button className="button">{messages.requestCode}</button>
      </form>
    </>,
  );
}

export function sendCodePage(
  response: Response,
  language: Language,
  { email, errorMessage }: FormState,
): void {
  const messages = MESSAGES[language];
  sendDeletionPage(
    response,
    language,
    messages.codeTitle,
    <>
      <p>{messages.codeSent(email)}</p>
      <form method="post">
        <input type="hidden" name="email" value={email} />
        <label htmlFor="code">{messages.code}</label>
        <input
          id="code"
          name="code"
          inputMode="numeric"
          autoComplete="one-time-code"
          required
          {...getErrorAttributes(errorMessage)}
        />
        <FieldError message={errorMessage} />
        <button className="button destructive">{messages.confirm}</button>
      </form>
      <a className="restart" href={`?lang=${language}`}>
        {messages.restart}
      </a>
    </>,
  );
}

export function sendResultPage(response: Response, language: Language, wasDeleted: boolean): void {
  const { deletedTitle, deleted, missingTitle, missing } = MESSAGES[language];
  sendDeletionPage(
    response,
    language,
    wasDeleted ? deletedTitle : missingTitle,
    <p>{wasDeleted ? deleted : missing}</p>,
  );
}
