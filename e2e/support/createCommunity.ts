import { ApiUser } from './ApiUser';

/** Creates a server with an owner and `memberCount` other members. */
export async function createCommunity(memberCount = 1) {
  const [owner, ...members] = await Promise.all(
    Array.from({ length: memberCount + 1 }, () => ApiUser.create()),
  );
  const server = await owner.createServer(members);
  return { owner, member: members[0], members, server, channelId: server.textChannelId as string };
}
