/** A Mac with no trouble of its own and one real project, for the `realMac` fixture. */
export const ONLY_API = {
  diskUsedPct: 50,
  projects: [{ name: 'api', program: 'api', autostart: true }],
};

export async function projectOf(phone, { machineId }, name = 'api') {
  const { projects } = await phone.machine(machineId);
  return projects.find((project) => project.name === name);
}
