/** Mail domains of Danish schools and universities. Their subdomains count too. */
const STUDENT_DOMAINS = {
  universities: ['aau.dk', 'au.dk', 'cbs.dk', 'dtu.dk', 'itu.dk', 'ku.dk', 'ruc.dk', 'sdu.dk'],
  universityColleges: [
    'dmjx.dk',
    'kp.dk',
    'pha.dk',
    'ucl.dk',
    'ucn.dk',
    'ucsyd.dk',
    'via.dk',
    'viauc.dk',
  ],
  businessAcademies: [
    'baaa.dk',
    'cphbusiness.dk',
    'eaaa.dk',
    'eadania.dk',
    'eamv.dk',
    'easv.dk',
    'easv365.dk',
    'ek.dk',
    'iba.dk',
    'kea.dk',
    'zealand.dk',
  ],
  artAndMaritimeSchools: [
    'aams.dk',
    'aarch.dk',
    'dkdm.dk',
    'dskd.dk',
    'kglakademi.dk',
    'msk.dk',
    'musikkons.dk',
    'rmc.dk',
    'simac.dk',
  ],
  vocationalSchools: [
    'aarhustech.dk',
    'mercantec.dk',
    'nextkbh.dk',
    'nielsbrock.dk',
    'sde.dk',
    'tec.dk',
    'techcollege.dk',
    'zbc.dk',
  ],
};

export function isStudentEmail(email: string): boolean {
  const host = email.slice(email.lastIndexOf('@') + 1).toLowerCase();
  return Object.values(STUDENT_DOMAINS)
    .flat()
    .some((domain) => host === domain || host.endsWith(`.${domain}`));
}
