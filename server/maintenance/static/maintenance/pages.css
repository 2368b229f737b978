/* The overview, the staff table of a program, and the import pages. */

@media (width > 1024px) {
  .dashboard #content.colMS { width: auto; max-width: 900px; }
}

.overview-search {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 16px;
}

.overview-search input[type="text"] { flex: 1 1 200px; margin: 0; padding: 8px 12px; }

.overview-search a.button.default, .upload-result a.button.default, .upload-result input[type="submit"].default {
  display: inline-block;
  float: none;
  padding: 10px 15px;
  text-decoration: none;
}

.overview-figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 12px;
  margin-bottom: 24px;
}

.overview-figures a:any-link, .upload-result {
  padding: 16px;
  border: 1px solid var(--hairline-color);
  border-radius: 16px;
  background: var(--surface);
  color: var(--body-quiet-color);
  text-decoration: none;
}

.overview-figures a:hover { background: var(--tonal); }

.overview-figures strong, .upload-result h2 {
  display: block;
  margin: 0;
  padding: 0;
  color: var(--body-fg);
  font: 700 1.75rem var(--font-family-title);
}

.inline-group .tabular .vTextField { box-sizing: border-box; width: 100%; min-width: 9em; }

.upload-result { display: grid; justify-items: start; gap: 8px; margin-bottom: 24px; }
.upload-result p { margin: 0; padding: 0; }
.upload-table table { width: 100%; }
.upload-table td { vertical-align: middle; }
.upload-table tr > :first-child { width: 7em; }

.badge {
  padding: 3px 8px;
  border-radius: 6px;
  background: var(--tonal);
  color: var(--body-fg);
  font-size: 0.75rem;
  font-weight: 600;
}

.badge.added, .badge.imported { background: var(--message-success-bg); color: var(--success-fg); }
.badge.checked { background: var(--message-warning-bg); color: var(--warning-fg); }
.badge.deactivated, .badge.removed, .badge.failed { background: var(--message-error-bg); color: var(--error-fg); }
