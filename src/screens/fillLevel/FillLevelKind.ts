export type FillLevelKind = 'freshTank' | 'wasteTank' | 'gasLevel';
