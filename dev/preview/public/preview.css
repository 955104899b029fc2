html,
body,
#root {
  height: 100%;
}

html {
  background: #0c112e;
  color-scheme: dark;
}

#root {
  display: flex;
  overflow: hidden;
}

/* A phone draws no focus outline on a text input, and no permanent scrollbar. */
input:focus,
textarea:focus {
  outline: none;
}

/* A multiline input on a phone is as tall as its text. */
textarea {
  field-sizing: content;
}

/* In a right-to-left layout, a phone swaps left and right alignment and aligns inputs to the start. */
[dir='rtl'] .text-left:not(.text-center, .text-right),
[dir='rtl'] :is(input, textarea) {
  text-align: right;
}

[dir='rtl'] .text-right {
  text-align: left;
}

[dir='rtl'] :placeholder-shown {
  direction: rtl;
}

* {
  scrollbar-width: none;
}

.bundling-notice {
  margin: auto;
  color: #98a0c8;
  font: 15px/21px Inter-Regular;
}

.desktop-layout {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #070b24;
  color: #bcc2e0;
  font: 14px/20px Inter-Regular;
}

.desktop-layout .phone-frame {
  box-sizing: content-box;
  width: 390px;
  height: 844px;
  max-height: calc(100vh - 40px);
  border: 8px solid #262d56;
  border-radius: 36px;
}

.desktop-layout aside {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 320px;
  height: 844px;
  max-height: calc(100vh - 40px);
}

.desktop-layout h2 {
  margin-top: 16px;
  color: #e9ebff;
  font: 17px/22px Manrope-ExtraBold;
}

.desktop-layout code {
  color: #b0c6ff;
  user-select: all;
}

.desktop-layout .mail-frame {
  flex: 1;
  margin-top: 16px;
  border-radius: 20px;
  background: #151a3b;
}

.notification {
  position: fixed;
  inset: 8px 8px auto;
  display: grid;
  padding: 12px 16px;
  border-radius: 20px;
  background: #f2f3fa;
  color: #14162b;
  font: 14px/20px Inter-Regular;
  text-align: start;
}
