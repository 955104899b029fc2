package contentfilter_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/contentfilter"
)

// profanityByLocale has one word for each language of the product.
var profanityByLocale = map[string]string{
	"en": "shit", "es": "coño", "pt-BR": "caralho", "fr": "enculé", "de": "Scheiße", "it": "cazzo",
	"nl": "klootzak", "pl": "kurwa", "cs": "píča", "hu": "bazdmeg", "ro": "pizdă", "bg": "путка",
	"el": "ΜΑΛΑΚΑΣ", "hr": "pička", "lt": "kekšė", "sv": "jävla", "da": "røvhul", "no": "faen",
	"fi": "vittu", "tr": "SİKTİR", "ru": "пиздец", "uk": "курва", "ar": "شرموطة", "he": "זונה",
	"hi": "मादरचोद", "th": "เหี้ย", "vi": "địt", "id": "kontol", "ja": "まんこ", "ko": "씨발",
	"zh-CN": "傻逼", "zh-TW": "幹你娘",
}

func TestEveryLocaleMasksItsProfanity(t *testing.T) {
	for locale, word := range profanityByLocale {
		expected := strings.Repeat("•", utf8.RuneCountInString(word))
		assert.Equal(t, expected, contentfilter.Mask(word, contentfilter.LevelStandard, locale), locale)
	}
}

func TestEveryLocaleHoldsIncitementToSelfHarm(t *testing.T) {
	for locale, text := range map[string]string{
		"en": "kill yourself", "es": "suicídate", "pt-BR": "vai se matar", "fr": "suicide-toi",
		"de": "bring dich doch um", "it": "ammazzati", "nl": "pleeg zelfmoord", "pl": "zabij się",
		"cs": "zabij se", "hu": "öld meg magad", "ro": "sinucide-te", "bg": "обеси се",
		"el": "αυτοκτόνα", "hr": "ubij se", "lt": "nusižudyk", "sv": "ta livet av dig",
		"da": "dræb dig selv", "no": "drep deg selv", "fi": "tapa itsesi", "tr": "kendini öldür",
		"ru": "убей себя", "uk": "вбий себе", "ar": "اقتل نفسك", "he": "לך תתאבד",
		"hi": "आत्महत्या कर ले", "th": "ไปฆ่าตัวตายซะ", "vi": "mày tự tử đi", "id": "bunuh diri sana",
		"ja": "もう自殺しろよ", "ko": "자살해라", "zh-CN": "你去自杀吧", "zh-TW": "你去自殺吧",
	} {
		assert.True(t, contentfilter.Classify(text, locale).IsHeld(), locale)
	}
}

func TestUnspacedScriptsMatchSubstrings(t *testing.T) {
	for _, test := range []struct{ locale, text, expected string }{
		{"zh-CN", "你这个傻逼啊", "你这个••啊"},
		{"zh-CN", "这是shit啊", "这是••••啊"},
		{"ja", "お前はバカだ", "お前は••だ"},
		{"ja", "ﾊﾞｶだ", "•••だ"},
		{"th", "มึงมันควยมาก", "มึงมัน•••มาก"},
		{"ko", "이병신아", "이••아"},
	} {
		assert.Equal(t, test.expected, maskStrictly(test.text, test.locale))
	}
}

func TestLatinLookalikesMatchCyrillicWords(t *testing.T) {
	assert.Equal(t, "••• ••••", maskStrictly("xyй cука", "ru"))
}

func TestLocalesKeepTheirInnocentWords(t *testing.T) {
	for locale, text := range map[string]string{
		"es":    "un cono negro, pera, computadora, disputa",
		"vi":    "các bạn đi du lịch buổi sáng, lon nước lớn, bị cúm, đeo",
		"tr":    "sık sık, şık, got, pic",
		"sv":    "slut, höra, kyss, löser",
		"da":    "et kys, et fag, dykke, kikke",
		"fi":    "kuusi, pilu, tapaa",
		"de":    "dick, Nachtisch, Marsch",
		"fr":    "en retard, plus tard, pique-nique",
		"it":    "li ho ammazzati, fu",
		"nl":    "hoe kunt u zo dik zijn",
		"pl":    "spić, pąki",
		"ro":    "cum ești",
		"ru":    "хлеб, себе, рубля, страхуй, хулиган",
		"ja":    "パチンコとバカンスとファックスのやくそく",
		"zh-CN": "我操作妈妈的电脑",
		"zh-TW": "靠北邊的體操",
		"ko":    "시발점",
		"th":    "หีบแกงกะหรี่",
	} {
		assert.Equal(t, text, maskStrictly(text, locale), locale)
		assert.False(t, contentfilter.Classify(text, locale).IsHeld(), locale)
	}
}
