import type { Flow } from '../../components/navigation/types';
import type { User } from '../../domain/records';
import { InviteScreen } from './InviteScreen';
import { LabEditorScreen } from './LabEditorScreen';
import { LabsScreen } from './LabsScreen';
import { MemberRoleScreen } from './MemberRoleScreen';
import { MemberScreen } from './MemberScreen';
import { TeamScreen } from './TeamScreen';

export type TeamParams = {
  Team: undefined;
  Invite: undefined;
  Member: { userId: string };
  MemberRole: { member: User };
  Labs: undefined;
  LabEditor: { labId?: string } | undefined;
};

export const teamFlow: Flow<TeamParams> = {
  screens: {
    Team: TeamScreen,
    Invite: InviteScreen,
    Member: MemberScreen,
    MemberRole: MemberRoleScreen,
    Labs: LabsScreen,
    LabEditor: LabEditorScreen,
  },
};
