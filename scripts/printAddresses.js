console.log(`
App    http://localhost:8081 in a browser, or scan the QR code below with Expo Go
API    http://localhost:8000 (sign-in emails are printed here)
Admin  http://localhost:8000/admin/
`);
