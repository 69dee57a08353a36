import { renderLayout } from './pageLayout';
import { SIGN_IN_STRINGS } from './strings';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderField(label: string, attributes: string, errorMessage?: string): string {
  const errorAttributes = errorMessage ? 'aria-invalid="true" aria-describedby="error"' : '';
  return `
    <label for="field">${label}</label>
    <input id="field" dir="ltr" autofocus ${attributes} ${errorAttributes}>
    ${errorMessage ? `<p id="error" role="alert">${errorMessage}</p>` : ''}`;
}

export function renderEmailPage(email = '', errorMessage?: string): string {
  const attributes = `name="email" type="email" autocomplete="email" value="${escapeHtml(email)}"`;
  // The browser's own validation would refuse Arabic digits and spaces, in the language of the phone.
  return renderLayout(
    SIGN_IN_STRINGS.emailTitle,
    `<p>${SIGN_IN_STRINGS.emailIntroduction}</p>
    <form method="post" novalidate>
      ${renderField(SIGN_IN_STRINGS.emailLabel, attributes, errorMessage)}
      <button class="primary">${SIGN_IN_STRINGS.sendCode}</button>
    </form>
    <p class="hint">${SIGN_IN_STRINGS.emailPrivacy}</p>`,
  );
}

export function renderCodePage(email: string, emailPageUrl: string, errorMessage?: string): string {
  const attributes = 'name="code" inputmode="numeric" autocomplete="one-time-code"';
  return renderLayout(
    SIGN_IN_STRINGS.codeTitle,
    `<p>${SIGN_IN_STRINGS.codeIntroduction} <bdi>${escapeHtml(email)}</bdi></p>
    <form method="post">
      ${renderField(SIGN_IN_STRINGS.codeLabel, attributes, errorMessage)}
      <button class="primary">${SIGN_IN_STRINGS.submitCode}</button>
    </form>
    <p class="hint">${SIGN_IN_STRINGS.codeHint}</p>
    <form method="post" class="secondary-actions">
      <input type="hidden" name="email" value="${escapeHtml(email)}">
      <button>${SIGN_IN_STRINGS.resendCode}</button>
      <a href="${escapeHtml(emailPageUrl)}">${SIGN_IN_STRINGS.changeEmail}</a>
    </form>`,
  );
}

export function renderInvalidLinkPage(): string {
  return renderLayout(SIGN_IN_STRINGS.invalidLinkTitle, `<p>${SIGN_IN_STRINGS.invalidLink}</p>`);
}
