package mail

import (
	"ninefold/server/internal/alert"
	"ninefold/server/internal/game"
	"ninefold/server/internal/notification"
)

// translation holds the text of one language. Some fields are format strings.
type translation struct {
	CodeSubject           string
	CodeHeading           string
	CodeParagraph         string
	RegionNames           map[game.Region]string
	AlertHeadings         map[alert.Direction]string
	AlertPrice            string
	AlertParagraph        string
	Unsubscribe           string
	UnsubscribeHeading    string
	UnsubscribeParagraph  string
	UnsubscribedHeading   string
	UnsubscribedParagraph string
	Notice                string
}

var translations = map[notification.Language]translation{
	"en": {
		CodeSubject: "%s is your Ninefold code",
		CodeHeading: "Confirm your address",
		CodeParagraph: "Enter this code in Ninefold to get token alerts by email. It works for %d minutes. " +
			"If you didn't ask for it, you can ignore this mail.",
		RegionNames: map[game.Region]string{"us": "US", "eu": "EU", "kr": "KR", "tw": "TW"},
		AlertHeadings: map[alert.Direction]string{
			alert.DirectionAbove: "The %s WoW Token rose above %d gold",
			alert.DirectionBelow: "The %s WoW Token fell below %d gold",
		},
		AlertPrice:            "Now %d gold",
		AlertParagraph:        "This alert won't fire again until you re-arm it in Ninefold, under Market.",
		Unsubscribe:           "Unsubscribe",
		UnsubscribeHeading:    "Stop alerts by email?",
		UnsubscribeParagraph:  "We will delete your address. Your alerts will still arrive in the app.",
		UnsubscribedHeading:   "You are unsubscribed",
		UnsubscribedParagraph: "Your address is deleted. You can add it again in Ninefold at any time.",
		Notice:                "Ninefold is unofficial. It is not affiliated with or endorsed by Blizzard Entertainment.",
	},
	"ko": {
		CodeSubject: "Ninefold 인증 코드: %s",
		CodeHeading: "이메일 주소를 인증해 주세요",
		CodeParagraph: "토큰 알림을 이메일로 받으려면 Ninefold에 이 코드를 입력하세요. 코드는 %d분 동안 유효해요. " +
			"요청한 적이 없다면 이 메일은 무시하셔도 돼요.",
		RegionNames: map[game.Region]string{"us": "북미", "eu": "유럽", "kr": "한국", "tw": "대만"},
		AlertHeadings: map[alert.Direction]string{
			alert.DirectionAbove: "%s WoW 토큰이 %d골드 이상으로 올랐어요",
			alert.DirectionBelow: "%s WoW 토큰이 %d골드 이하로 내렸어요",
		},
		AlertPrice:            "현재 %d골드",
		AlertParagraph:        "이 알림을 또 받으려면 Ninefold의 시세 화면에서 다시 켜 주세요.",
		Unsubscribe:           "수신 거부",
		UnsubscribeHeading:    "이메일 알림을 그만 받을까요?",
		UnsubscribeParagraph:  "이메일 주소가 삭제돼요. 앱 알림은 계속 받을 수 있어요.",
		UnsubscribedHeading:   "수신 거부를 완료했어요",
		UnsubscribedParagraph: "이메일 주소를 삭제했어요. 언제든 Ninefold에서 다시 등록할 수 있어요.",
		Notice:                "Ninefold는 비공식 앱으로, Blizzard Entertainment와 제휴 관계가 없으며 승인을 받지 않았습니다.",
	},
}
