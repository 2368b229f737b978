const parameters = new URLSearchParams(location.hash.slice(1));
const token = parameters.get('token');
const email = parameters.get('email');

if (token && email) {
    const query = `token=${encodeURIComponent(token)}&email=${encodeURIComponent(email)}`;
    document.getElementById('open-app').href = `leadoff://verify?${query}`;
    document.getElementById('complete-link').hidden = false;
} else {
    document.getElementById('incomplete-link').hidden = false;
}

// A second link that opens in this tab differs only in its fragment, which does not load the page again.
addEventListener('hashchange', () => location.reload());
