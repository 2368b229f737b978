import { linksSchema } from '../formSchemas';

function parseSocialUrl(url: string) {
    return linksSchema.safeParse({ videoUrl: '', socialUrls: [{ url }] });
}

describe('linksSchema', () => {
    it.each(['@alexdemo', 'alexdemo', 'alex.demo', ' alex.demo28 '])('rejects the username %p, which is not a link', (username) => {
        expect(parseSocialUrl(username).error?.issues[0]?.message).toBe('Paste the whole link, not only a username.');
    });

    it.each(['instagram.com/alex.demo', 'alexdemo.com', 'alexdemo.me', 'https://alexdemo.baseball'])('accepts %p', (url) => {
        expect(parseSocialUrl(url).success).toBe(true);
    });
});
