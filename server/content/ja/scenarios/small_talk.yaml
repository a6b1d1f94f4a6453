note: >-
  Add “san” to other people’s names but never to your own, and bow slightly rather than offering a hand. Food, the seasons and where you
  have been in Japan are easy subjects. People will praise your Japanese after one word; a modest “mada mada desu” is the usual reply.
sections:
  Meeting:
    good-japanese:
      speakerRole: staff
      target: 日本語がお上手ですね。
      pronunciation: nihongo ga ojōzu desu ne
      audioText: にほんごがお上手ですね。
      english: Your Japanese is good.
      responses:
        - target: いえいえ、まだまだです。
          pronunciation: ieie, madamada desu
          meaning: Oh no, I have a long way to go.
        - target: ありがとうございます。勉強中です。
          pronunciation: arigatō gozaimasu. benkyōchū desu
          meaning: Thank you. I’m learning.
    say-pleased-to-meet:
      intent: say_pleased_to_meet
      target: はじめまして。
      pronunciation: hajimemashite
      english: Nice to meet you.
      responses:
        - target: はじめまして。よろしくお願いします。
          pronunciation: hajimemashite. yoroshiku onegai shimasu
          meaning: Nice to meet you too.
        - target: お会いできてうれしいです。
          pronunciation: oai dekite ureshii desu
          meaning: I’m glad to meet you.
    introduce-self:
      intent: introduce_self
      target: 私の名前は{first_name}です。
      pronunciation: watashi no namae wa {first_name} desu
      english: My name is {first_name}.
      slots: {first_name: first_name}
      responses:
        - target: 田中です。よろしくお願いします。
          pronunciation: tanaka desu. yoroshiku onegai shimasu
          audioText: たなかです。よろしくお願いします。
          meaning: I’m Tanaka. Pleased to meet you.
        - target: もう一度お願いできますか？
          pronunciation: mō ichido onegai dekimasu ka
          audioText: もういちどお願いできますか？
          meaning: Could you say it again?
          answers:
            - target: '{first_name}です。'
              pronunciation: '{first_name} desu'
              english: It’s {first_name}.
              slots: {first_name: first_name}
            - target: 書きますね。
              pronunciation: kakimasu ne
              english: I’ll write it.
    ask-name:
      intent: ask_name
      target: お名前を伺ってもいいですか？
      pronunciation: onamae o ukagatte mo ii desu ka
      english: May I ask your name?
      responses:
        - target: 佐藤と申します。
          pronunciation: satō to mōshimasu
          audioText: さとうと申します。
          meaning: My name is Satō.
        - target: ユキと呼んでください。
          pronunciation: yuki to yonde kudasai
          meaning: Call me Yuki.
    ask-how-are-you:
      intent: ask_how_are_you
      target: お元気ですか？
      pronunciation: ogenki desu ka
      english: How are you?
      responses:
        - target: はい、おかげさまで。
          pronunciation: hai, okagesama de
          meaning: Very well, thank you.
        - target: 元気です。そちらは？
          pronunciation: genki desu. sochira wa
          meaning: I’m well. And you?
          answers:
            - target: 私も元気です。
              pronunciation: watashi mo genki desu
              english: I’m well too.
            - target: 少し時差ぼけです。
              pronunciation: sukoshi jisaboke desu
              english: A little jet-lagged.
    say-fine-thanks:
      intent: say_fine_thanks
      target: おかげさまで元気です。そちらはいかがですか？
      pronunciation: okagesama de genki desu. sochira wa ikaga desu ka
      english: Fine, thanks. And you?
      responses:
        - target: 私も元気です。
          pronunciation: watashi mo genki desu
          meaning: I’m well too.
        - target: まあまあですね。
          pronunciation: māmā desu ne
          meaning: Not too bad.
    state-origin:
      intent: state_origin
      target: '{country}から来ました。'
      pronunciation: '{country} kara kimashita'
      english: I’m from {country}.
      slots: {country: country}
      responses:
        - target: いつか行ってみたいです。
          pronunciation: itsuka itte mitai desu
          audioText: いつかいってみたいです。
          meaning: I’d like to go there one day.
        - target: 日本には、どのくらいいますか？
          pronunciation: nihon ni wa, dono kurai imasu ka
          audioText: にほんには、どのくらいいますか？
          meaning: How long are you in Japan?
          answers:
            - target: '{duration}です。'
              pronunciation: '{duration} desu'
              english: For {duration}.
              slots: {duration: duration}
            - target: まだ決めていません。
              pronunciation: mada kimete imasen
              english: I haven’t decided yet.
    ask-origin:
      intent: ask_origin
      target: ご出身はどちらですか？
      pronunciation: goshusshin wa dochira desu ka
      english: Where are you from?
      responses:
        - target: 生まれも育ちもここです。
          pronunciation: umare mo sodachi mo koko desu
          audioText: うまれも育ちもここです。
          meaning: I was born and raised here.
        - target: 北海道です。
          pronunciation: hokkaidō desu
          meaning: From Hokkaido.
    state-age:
      intent: state_age
      target: 私は{age}です。
      pronunciation: watashi wa {age} desu
      english: I’m {age} years old.
      slots: {age: age}
      responses:
        - target: そうは見えませんね。
          pronunciation: sō wa miemasen ne
          meaning: You don’t look it.
        - target: 私と同い年ですね。
          pronunciation: watashi to onaidoshi desu ne
          meaning: You’re the same age as me.
    introduce-partner:
      intent: introduce_partner
      target: こちらは私のパートナーです。
      pronunciation: kochira wa watashi no pātonā desu
      english: This is my partner.
      responses:
        - target: はじめまして。ようこそ。
          pronunciation: hajimemashite. yōkoso
          meaning: Nice to meet you. Welcome.
        - target: すてきなお二人ですね。
          pronunciation: suteki na ofutari desu ne
          audioText: すてきなおふたりですね。
          meaning: What a lovely couple.
    ask-occupation:
      intent: ask_occupation
      target: お仕事は何をされていますか？
      pronunciation: oshigoto wa nani o sarete imasu ka
      audioText: お仕事はなにをされていますか？
      english: What do you do for a living?
      responses:
        - target: 会社員です。
          pronunciation: kaishain desu
          meaning: I work for a company.
        - target: もう退職しました。
          pronunciation: mō taishoku shimashita
          meaning: I’m retired now.
  The trip:
    like-the-food:
      speakerRole: staff
      target: 日本の食べ物は何が好きですか？
      pronunciation: nihon no tabemono wa nani ga suki desu ka
      audioText: にほんの食べ物はなにが好きですか？
      english: What Japanese food do you like?
      responses:
        - target: '{meal}が好きです。'
          pronunciation: '{meal} ga suki desu'
          meaning: I like {meal}.
          slots: {meal: meal}
        - target: 全部おいしいです。
          pronunciation: zenbu oishii desu
          meaning: It’s all delicious.
    where-next:
      speakerRole: staff
      target: 次はどこへ行きますか？
      pronunciation: tsugi wa doko e ikimasu ka
      english: Where are you going next?
      responses:
        - target: '{destination}へ行きます。'
          pronunciation: '{destination} e ikimasu'
          meaning: I’m going to {destination}.
          slots: {destination: destination=kyoto}
        - target: '{day}、帰国します。'
          pronunciation: '{day}, kikoku shimasu'
          meaning: I go home {day}.
          slots: {day: day}
    state-first-visit:
      intent: state_first_visit
      target: ここに来るのは初めてです。
      pronunciation: koko ni kuru no wa hajimete desu
      english: It’s my first time here.
      responses:
        - target: 楽しんでいってください。
          pronunciation: tanoshinde itte kudasai
          meaning: I hope you enjoy it.
        - target: 印象はどうですか？
          pronunciation: inshō wa dō desu ka
          meaning: What do you think of it?
          answers:
            - target: とてもきれいな所です。
              pronunciation: totemo kirei na tokoro desu
              english: It’s a beautiful place.
            - target: 皆さん親切です。
              pronunciation: minasan shinsetsu desu
              english: Everyone is kind.
    state-with-family:
      intent: state_with_family
      target: 家族と来ています。
      pronunciation: kazoku to kite imasu
      english: I’m here with my family.
      responses:
        - target: 家族旅行、いいですね。
          pronunciation: kazoku ryokō, ii desu ne
          meaning: A family trip, how nice.
        - target: 何人で来ましたか？
          pronunciation: nannin de kimashita ka
          audioText: なんにんで来ましたか？
          meaning: How many of you are there?
          answers:
            - target: '{people}です。'
              pronunciation: '{people} desu'
              english: '{people}.'
              slots: {people: group_size}
            - target: 子どもと二人です。
              pronunciation: kodomo to futari desu
              audioText: 子どもとふたりです。
              english: Just my child and me.
    praise-place:
      intent: praise_place
      target: ここがとても気に入りました。
      pronunciation: koko ga totemo ki ni irimashita
      english: I love it here.
      responses:
        - target: そう言ってもらえて、うれしいです。
          pronunciation: sō itte moraete, ureshii desu
          meaning: I’m glad to hear you say so.
        - target: 別の季節にも、ぜひ来てください。
          pronunciation: betsu no kisetsu ni mo, zehi kite kudasai
          meaning: Do come in another season too.
    remark-weather:
      intent: remark_weather
      target: いいお天気ですね！
      pronunciation: ii otenki desu ne
      english: What lovely weather!
      responses:
        - target: 本当に気持ちがいいですね。
          pronunciation: hontō ni kimochi ga ii desu ne
          meaning: It really is pleasant.
        - target: 明日は雨だそうですよ。
          pronunciation: ashita wa ame da sō desu yo
          audioText: あしたは雨だそうですよ。
          meaning: They say it’ll rain tomorrow.
  Plans and goodbyes:
    join-us:
      speakerRole: staff
      target: よかったら、一緒にどうですか？
      pronunciation: yokattara, issho ni dō desu ka
      english: Would you like to join us?
      responses:
        - target: ありがとうございます。ぜひ。
          pronunciation: arigatō gozaimasu. zehi
          meaning: Thank you, I’d love to.
        - target: すみません、今日はちょっと。
          pronunciation: sumimasen, kyō wa chotto
          audioText: すみません、きょうはちょっと。
          meaning: Sorry, I can’t today.
    accept-invitation:
      intent: accept_invitation
      target: ぜひ、喜んで！
      pronunciation: zehi, yorokonde
      english: I’d love to!
      responses:
        - target: よかった。行きましょう。
          pronunciation: yokatta. ikimashō
          meaning: Great. Let’s go.
        - target: 楽しみにしています。
          pronunciation: tanoshimi ni shite imasu
          meaning: I’m looking forward to it.
    decline-interest:
      intent: decline_interest
      target: すみませんが、興味がありません。
      pronunciation: sumimasen ga, kyōmi ga arimasen
      english: I’m not interested, thank you.
      responses:
        - target: 分かりました。失礼しました。
          pronunciation: wakarimashita. shitsurei shimashita
          meaning: I see. Sorry to have bothered you.
        - target: 少しだけでも、どうですか？
          pronunciation: sukoshi dake de mo, dō desu ka
          meaning: Not even for a moment?
          answers:
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
            - target: やめてください。
              pronunciation: yamete kudasai
              english: Please stop.
    suggest-meeting:
      intent: suggest_meeting
      target: '{day}の{time}に会いませんか？'
      pronunciation: '{day} no {time} ni aimasen ka'
      english: Shall we meet {day} at {time}?
      slots: {day: day, time: time=19:00}
      responses:
        - target: いいですね。どこにしますか？
          pronunciation: ii desu ne. doko ni shimasu ka
          meaning: Good idea. Where?
          answers:
            - target: '{place}で会いましょう。'
              pronunciation: '{place} de aimashō'
              english: Let’s meet at {place}.
              slots: {place: place}
            - target: お任せします。
              pronunciation: omakase shimasu
              english: I’ll leave it to you.
        - target: その日はちょっと都合が悪いです。
          pronunciation: sono hi wa chotto tsugō ga warui desu
          meaning: That day isn’t good for me.
    ask-keep-in-touch:
      intent: ask_keep_in_touch
      target: 連絡先を交換しませんか？
      pronunciation: renrakusaki o kōkan shimasen ka
      english: Shall we swap contact details?
      responses:
        - target: ぜひ。ラインはやっていますか？
          pronunciation: zehi. rain wa yatte imasu ka
          meaning: Yes, let’s. Are you on LINE?
          answers:
            - target: はい、やっています。
              pronunciation: hai, yatte imasu
              english: Yes, I am.
            - target: メールでもいいですか？
              pronunciation: mēru de mo ii desu ka
              english: Is email all right?
        - target: すみません、それはちょっと。
          pronunciation: sumimasen, sore wa chotto
          meaning: Sorry, I’d rather not.
    say-happy-birthday:
      intent: say_happy_birthday
      target: お誕生日おめでとうございます！
      pronunciation: otanjōbi omedetō gozaimasu
      english: Happy birthday!
      responses:
        - target: ありがとうございます！
          pronunciation: arigatō gozaimasu
          meaning: Thank you!
        - target: お祝いしてもらえて、うれしいです。
          pronunciation: oiwai shite moraete, ureshii desu
          meaning: It’s lovely of you to say so.
    wish-good-day:
      intent: wish_good_day
      target: よい一日をお過ごしください！
      pronunciation: yoi ichinichi o osugoshi kudasai
      audioText: よいいちにちをお過ごしください！
      english: Have a nice day!
      responses:
        - target: ありがとうございます。よいご旅行を。
          pronunciation: arigatō gozaimasu. yoi goryokō o
          meaning: Thank you. Enjoy your trip.
        - target: お気をつけて。
          pronunciation: oki o tsukete
          meaning: Take care.
    state-meeting-appointment:
      intent: state_meeting_appointment
      target: この方とお約束があります。
      pronunciation: kono kata to oyakusoku ga arimasu
      audioText: このかたとお約束があります。
      english: I have an appointment with this person.
      responses:
        - target: お待ちしておりました。
          pronunciation: omachi shite orimashita
          meaning: We’ve been expecting you.
        - target: 確認しますので、少々お待ちください。
          pronunciation: kakunin shimasu node, shōshō omachi kudasai
          meaning: One moment, I’ll check.
    ask-join:
      intent: ask_join
      target: ご一緒してもいいですか？
      pronunciation: goissho shite mo ii desu ka
      english: May I join you?
      responses:
        - target: はい、どうぞ。
          pronunciation: hai, dōzo
          meaning: Yes, go ahead.
        - target: すみません、人を待っているんです。
          pronunciation: sumimasen, hito o matte iru n desu
          meaning: Sorry, I’m waiting for someone.
    offer-to-pay:
      intent: offer_to_pay
      target: ここは私に払わせてください。
      pronunciation: koko wa watashi ni harawasete kudasai
      english: It’s on me.
      responses:
        - target: ありがとうございます。ごちそうさまです。
          pronunciation: arigatō gozaimasu. gochisōsama desu
          meaning: Thank you for treating me.
        - target: いえいえ、割り勘にしましょう。
          pronunciation: ieie, warikan ni shimashō
          meaning: No, no, let’s split it.
    ask-reschedule:
      intent: ask_reschedule
      target: お会いする時間を変えてもいいですか？
      pronunciation: oai suru jikan o kaete mo ii desu ka
      english: Could we meet at another time?
      responses:
        - target: いいですよ。いつがいいですか？
          pronunciation: ii desu yo. itsu ga ii desu ka
          meaning: Of course. When suits you?
          answers:
            - target: '{day}の{time}はどうですか？'
              pronunciation: '{day} no {time} wa dō desu ka'
              english: How about {day} at {time}?
              slots: {day: day, time: time}
            - target: あとで連絡します。
              pronunciation: ato de renraku shimasu
              english: I’ll let you know later.
        - target: すみません、ほかの時間は難しいです。
          pronunciation: sumimasen, hoka no jikan wa muzukashii desu
          meaning: Sorry, I can’t really do another time.
