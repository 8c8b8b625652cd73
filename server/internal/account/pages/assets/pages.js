// Progressive enhancements. Every form works without them.
for (const toggle of document.querySelectorAll('.password button')) {
  const input = document.getElementById(toggle.getAttribute('aria-controls'));
  toggle.hidden = false;
  toggle.addEventListener('click', () => {
    const shouldShow = input.type === 'password';
    input.type = shouldShow ? 'text' : 'password';
    toggle.textContent = shouldShow ? toggle.dataset.hide : toggle.dataset.show;
  });
}

// A redirect to the app leaves this page loaded, so the button must recover by itself.
const busyTimeoutMs = 5000;

for (const form of document.forms) {
  const button = form.querySelector('[type=submit]');
  form.addEventListener('submit', () => {
    button.disabled = true;
    setTimeout(() => (button.disabled = false), busyTimeoutMs);
  });
}

document.querySelector('[aria-invalid]')?.focus();
