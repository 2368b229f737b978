/* The app's palette and shapes, applied to Django's admin styles. */

@font-face {
  font-family: "Barlow Condensed";
  font-weight: 700;
  src: url("fonts/BarlowCondensed-Bold.ttf");
}

html[data-theme="light"] { color-scheme: light; }
html[data-theme="dark"] { color-scheme: dark; }
html[data-theme="auto"] { color-scheme: light dark; }

html:root {
  --navy: #0b1f3a;
  --accent: #f5a623;
  --surface: light-dark(#ffffff, #111e33);
  --tonal: light-dark(#e6edf5, #1b2c47);
  --on-primary: light-dark(#ffffff, var(--navy));
  --success-fg: light-dark(#166534, #86efac);
  --warning-fg: light-dark(#92400e, #fcd34d);
  --font-family-title: "Barlow Condensed", var(--font-family-primary);

  --primary: var(--navy);
  --secondary: var(--navy);
  --body-bg: light-dark(#ffffff, #070f1c);
  --body-fg: light-dark(#111827, #f0f4f8);
  --body-quiet-color: light-dark(#566173, #9fb3c8);
  --darkened-bg: light-dark(#f4f6f9, #111e33);
  --hairline-color: light-dark(#e3e8ef, #22334e);
  --border-color: light-dark(#c3cdda, #3a4f70);
  --selected-bg: var(--tonal);
  --selected-row: var(--tonal);
  --header-bg: var(--navy);
  --header-color: #9fb3c8;
  --breadcrumbs-bg: #1b2c47;
  --breadcrumbs-fg: #9fb3c8;
  --link-fg: light-dark(#1d4ed8, #93c5fd);
  --link-hover-color: var(--body-fg);
  --link-selected-fg: var(--link-fg);
  --error-fg: light-dark(#b91c1c, #fca5a5);
  --message-success-bg: light-dark(#dcfce7, #0f3321);
  --message-warning-bg: light-dark(#fef3c7, #3a2b0a);
  --message-error-bg: light-dark(#fee2e2, #401518);
  --button-bg: #3a4f70;
  --button-hover-bg: #1b2c47;
  --default-button-bg: light-dark(var(--navy), var(--accent));
  --default-button-hover-bg: light-dark(#1b2c47, #fcd34d);
  --object-tools-bg: var(--default-button-bg);
  --object-tools-hover-bg: var(--default-button-hover-bg);
  --object-tools-fg: var(--on-primary);
}

#site-name a:any-link {
  display: flex;
  align-items: center;
  gap: 8px;
  color: #ffffff;
  font: 700 1.875rem var(--font-family-title);
}

#site-name span { color: var(--accent); }

#content h1 {
  color: var(--body-fg);
  font: 700 2rem var(--font-family-title);
  overflow-wrap: anywhere;
}

.button, input[type="submit"], .submit-row input, a.button, .submit-row a.deletelink, .object-tools a:any-link {
  border-radius: 10px;
  font-weight: 600;
}

a.button.default, input[type="submit"].default, .login input[type="submit"] {
  background: var(--default-button-bg);
  color: var(--on-primary);
  font-weight: 600;
  text-transform: none;
}

input[type="text"], input[type="password"], input[type="email"], input[type="number"], textarea, select, .vTextField {
  border-radius: 8px;
}

.module h2, .module caption, .inline-group h2, fieldset .fieldset-heading, fieldset .inline-heading {
  border: 0;
  background: var(--darkened-bg);
  color: var(--body-quiet-color);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

a.section:any-link, #nav-sidebar .current-app .section:any-link { color: inherit; }

#result_list .nowrap { white-space: normal; }
#changelist-filter { padding-top: 8px; }

.login #container, #changelist-filter, #content-related, .submit-row {
  overflow: hidden;
  border-radius: 16px;
}
