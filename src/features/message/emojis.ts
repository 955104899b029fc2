export const QUICK_EMOJIS = ['🔥', '😂', '🎯', '💀', '👍'];

/** Each emoji is fully qualified, as the backend stores it. */
export const EMOJI_GROUPS = {
  faces:
    '😀 😂 🤣 😊 😍 🥰 😎 🤩 🥳 😅 😉 🙃 🤔 🤨 😐 🙄 😴 😬 😮 😱 🤯 🥺 😢 😭 😤 😡 🤡 💀 👻 🤖',
  gestures: '👍 👎 👏 🙌 🙏 🤝 💪 👋 👌 ✌️ 🤞 👀',
  games: '🎮 🕹️ 🎯 🏆 🥇 👑 ⚔️ 🛡️ 💣 🎲 🎧 🚀 🐐 🧠 🧂 🍿 🍕 ☕',
  symbols: '🔥 ❤️ 💙 💜 💔 💯 ✨ ⭐ ⚡ 🎉 ✅ ❌ ❓ ❗ ⚠️ 💤 📌 ⏰',
};
