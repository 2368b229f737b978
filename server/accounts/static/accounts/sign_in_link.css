body {
    display: grid;
    min-height: 100dvh;
    margin: 0;
    place-items: center;
    background: #0b1f3a;
    color: #ffffff;
    font-family: system-ui, sans-serif;
    line-height: 1.5;
    text-align: center;
}

main {
    max-width: 360px;
    padding: 24px;
}

h1 {
    margin: 16px 0 8px;
    font-size: 1.75rem;
    line-height: 1.2;
}

p {
    margin: 0;
    color: #9fb3c8;
}

.button {
    display: block;
    margin-top: 28px;
    padding: 14px;
    border-radius: 14px;
    background: #f5a623;
    color: #0b1f3a;
    font-weight: 700;
    text-decoration: none;
}

.button:active {
    opacity: 0.8;
}

.hint {
    margin-top: 28px;
    padding-top: 20px;
    border-top: 1px solid #22334e;
    font-size: 0.875rem;
}
