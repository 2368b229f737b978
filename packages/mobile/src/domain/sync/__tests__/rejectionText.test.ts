import { describeRejection } from '../rejectionText';

it('names the rejected fields by their labels', () => {
    expect(describeRejection({ gpa: ['Too high.'], sixtyYard: ['Too low.'] })).toBe(
        'Check “GPA” and “60-yard time”, then save again.'
    );
});

it('does not show the name of a field that has no label', () => {
    expect(describeRejection({ staffId: ['Must be a valid UUID.'] })).toBe('Leadoff couldn’t accept this. Edit it and save again.');
});

it('names the limit of a full account', () => {
    expect(describeRejection({ nonFieldErrors: ['An account holds at most 50,000 records.'] })).toContain('50,000');
});
