import { locations } from './soilProject.mjs';

export const DEMO_PASSWORD = 'lodeline-demo';

const canalUsers = [
  { username: 'm.roy', name: 'Marie Roy', role: 'operator', description: 'Operator' },
  {
    username: 'k.diallo',
    name: 'Kader Diallo',
    role: 'operator',
    locationIds: [locations.ridgeLandfill.id],
    description: 'Operator at Ridge landfill only',
  },
  { username: 'a.silva', name: 'Ana Silva', role: 'supervisor', description: 'Supervisor' },
  { username: 'j.tremblay', name: 'Julie Tremblay', role: 'admin', description: 'Administrator' },
  {
    username: 'p.gagnon',
    name: 'Paul Gagnon',
    role: 'operator',
    isInactive: true,
    description: 'Inactive account',
  },
];

const borealUsers = [
  {
    username: 'l.chen',
    name: 'Lin Chen-Beauregard de Villiers',
    role: 'operator',
    description: 'Operator of another tenant',
  },
  {
    username: 's.okafor',
    name: 'Sam Okafor',
    role: 'admin',
    description: 'Administrator of another tenant',
  },
];

export const demoUsers = [
  ...canalUsers.map((user) => ({ ...user, tenant: 'canal' })),
  ...borealUsers.map((user) => ({ ...user, tenant: 'boreal' })),
];
