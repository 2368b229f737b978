export const GREETING = 'Coach {coachLastName},';

export const SIGNATURE = `Thank you,
{fullName}
[[{currentSchool}]]
[[{phone}]]
[[{contactEmail}]]
[[{socialUrls}]]`;

export const ACADEMICS =
    'I carry a {gpa} GPA[[ and plan to study {intendedMajor}]]. [[I scored {satScore} on the SAT.]] [[My ACT score is {actScore}.]]';

export const REFERENCES = `[[High school coach: {hsCoachContact}]]
[[Travel coach: {travelCoachContact}]]`;
