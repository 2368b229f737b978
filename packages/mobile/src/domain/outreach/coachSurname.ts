const SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|ph\.?d|ed\.?d|m\.ed|mba|cscs|['’]\d\d)\.?$/i;
const PARTICLE_PATTERN = /^(van|vander|von|der|den|de|del|della|da|di|du|la|las|le|los|dos|san|st|mc|mac)\.?$/i;

/** Returns the name that follows "Coach": "Van Horn" for "Dave Van Horn Jr.", and "Smith" for "Smith, Pat". */
export function getCoachSurname(fullName: string): string {
    const [nameBeforeComma = ''] = fullName.replace(/\([^()]*\)/g, ' ').split(',');
    const words = nameBeforeComma.split(/\s+/).filter((word) => word !== '' && !SUFFIX_PATTERN.test(word));

    let startIndex = words.length - 1;
    // Index 0 is the given name or an honorific, even when it is spelled like a particle ("Van Smith").
    while (startIndex > 1 && PARTICLE_PATTERN.test(words[startIndex - 1] ?? '')) startIndex -= 1;
    return words.slice(startIndex).join(' ');
}
