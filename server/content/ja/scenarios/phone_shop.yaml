note: >-
  Visitors’ SIMs are sold at airports, large electronics shops and some convenience stores, rather than in the networks’ own shops. Most are
  for data only, with no number for calls. Sockets take two flat pins at one hundred volts, and often have no hole for an earth pin.
sections:
  SIM cards:
    how-many-days:
      speakerRole: staff
      target: 何日間ご利用ですか？
      pronunciation: nannichikan goriyō desu ka
      audioText: なんにちかんご利用ですか？
      english: For how many days do you need it?
      responses:
        - target: '{duration}です。'
          pronunciation: '{duration} desu'
          meaning: For {duration}.
          slots: {duration: duration=two_weeks}
        - target: まだ決めていません。
          pronunciation: mada kimete imasen
          meaning: I haven’t decided yet.
    unlocked:
      speakerRole: staff
      target: SIMロックは解除されていますか？
      pronunciation: shimu rokku wa kaijo sarete imasu ka
      english: Is your phone unlocked?
      responses:
        - target: はい、解除されています。
          pronunciation: hai, kaijo sarete imasu
          meaning: Yes, it’s unlocked.
        - target: 分かりません。確認してもらえますか？
          pronunciation: wakarimasen. kakunin shite moraemasu ka
          meaning: I don’t know. Could you check?
    buy-sim-card:
      intent: buy_sim_card
      target: プリペイドのSIMカードが欲しいです。
      pronunciation: puripeido no shimu kādo ga hoshii desu
      english: I’d like a prepaid SIM card.
      responses:
        - target: データ専用ですが、よろしいですか？
          pronunciation: dēta sen’yō desu ga, yoroshii desu ka
          meaning: It’s data only. Is that all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 通話もできるものはありますか？
              pronunciation: tsūwa mo dekiru mono wa arimasu ka
              english: Is there one with calls too?
        - target: 当店にはないので、家電量販店へどうぞ。
          pronunciation: tōten ni wa nai node, kaden ryōhanten e dōzo
          meaning: We have none, so try a big electronics shop.
    ask-esim:
      intent: ask_esim
      target: イーシムは売っていますか？
      pronunciation: īshimu wa utte imasu ka
      english: Do you sell eSIMs?
      responses:
        - target: はい、QRコードで設定できます。
          pronunciation: hai, kyūāru kōdo de settei dekimasu
          meaning: Yes, you set it up with a QR code.
        - target: カードのタイプだけです。
          pronunciation: kādo no taipu dake desu
          meaning: Only the physical cards.
    ask-data-plan:
      intent: ask_data_plan
      target: '{duration}使えるデータプランが欲しいです。'
      pronunciation: '{duration} tsukaeru dēta puran ga hoshii desu'
      english: I need a data plan for {duration}.
      slots: {duration: duration=two_weeks}
      responses:
        - target: こちらのプランがおすすめです。
          pronunciation: kochira no puran ga osusume desu
          meaning: I recommend this plan.
        - target: 動画はよく見ますか？
          pronunciation: dōga wa yoku mimasu ka
          meaning: Do you watch much video?
          answers:
            - target: はい、よく見ます。
              pronunciation: hai, yoku mimasu
              english: Yes, a lot.
            - target: 地図とメッセージくらいです。
              pronunciation: chizu to messēji kurai desu
              english: Mostly just maps and messages.
    ask-data-allowance:
      intent: ask_data_allowance
      target: データは何ギガ使えますか？
      pronunciation: dēta wa nan giga tsukaemasu ka
      audioText: データはなんギガ使えますか？
      english: How much data is included?
      responses:
        - target: 十ギガです。
          pronunciation: jū giga desu
          audioText: じゅうギガです。
          meaning: Ten gigabytes.
        - target: 無制限ですが、使いすぎると遅くなります。
          pronunciation: museigen desu ga, tsukaisugiru to osoku narimasu
          meaning: It’s unlimited, but slows down with heavy use.
    ask-roaming:
      intent: ask_roaming
      target: 海外でも使えますか？
      pronunciation: kaigai de mo tsukaemasu ka
      english: Does it work abroad?
      responses:
        - target: 日本国内のみです。
          pronunciation: nihon kokunai nomi desu
          audioText: にほん国内のみです。
          meaning: Only in Japan.
        - target: 対象の国なら使えます。
          pronunciation: taishō no kuni nara tsukaemasu
          meaning: It does in the listed countries.
    ask-sim-id-needed:
      intent: ask_sim_id_needed
      target: パスポートは必要ですか？
      pronunciation: pasupōto wa hitsuyō desu ka
      english: Do you need my passport?
      responses:
        - target: はい、ご本人確認に必要です。
          pronunciation: hai, gohonnin kakunin ni hitsuyō desu
          meaning: Yes, to confirm your identity.
        - target: この商品には必要ありません。
          pronunciation: kono shōhin ni wa hitsuyō arimasen
          meaning: Not for this product.
    ask-pocket-wifi:
      target: ポケットワイファイは借りられますか？
      pronunciation: poketto waifai wa kariraremasu ka
      english: Can I hire a pocket Wi-Fi router?
      responses:
        - target: はい、空港でも返却できます。
          pronunciation: hai, kūkō de mo henkyaku dekimasu
          meaning: Yes, and you can return it at the airport.
        - target: レンタルはしておりません。
          pronunciation: rentaru wa shite orimasen
          meaning: We don’t hire them out.
  Setting up:
    enter-passcode:
      speakerRole: staff
      target: 画面のロックを解除していただけますか？
      pronunciation: gamen no rokku o kaijo shite itadakemasu ka
      english: Could you unlock the screen?
      responses:
        - target: はい、どうぞ。
          pronunciation: hai, dōzo
          meaning: Here you are.
        - target: 自分で操作してもいいですか？
          pronunciation: jibun de sōsa shite mo ii desu ka
          meaning: May I operate it myself?
    ask-sim-setup:
      intent: ask_sim_setup
      target: 設定してもらえますか？
      pronunciation: settei shite moraemasu ka
      english: Could you set it up for me?
      responses:
        - target: はい、スマホをお借りします。
          pronunciation: hai, sumaho o okari shimasu
          meaning: Yes, let me have your phone.
        - target: 設定は有料ですが、よろしいですか？
          pronunciation: settei wa yūryō desu ga, yoroshii desu ka
          meaning: There’s a charge for that. Is that all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 自分でやってみます。
              pronunciation: jibun de yatte mimasu
              english: I’ll try it myself.
    ask-own-number:
      intent: ask_own_number
      target: 私の新しい電話番号は何番ですか？
      pronunciation: watashi no atarashii denwa bangō wa nanban desu ka
      audioText: 私の新しい電話番号はなんばんですか？
      english: What’s my new number?
      responses:
        - target: この台紙に書いてあります。
          pronunciation: kono daishi ni kaite arimasu
          meaning: It’s on this card.
        - target: データ専用なので、通話できる番号はありません。
          pronunciation: dēta sen’yō na node, tsūwa dekiru bangō wa arimasen
          meaning: It’s data only, so there’s no number for calls.
    top-up-phone:
      intent: top_up_phone
      target: 携帯の残高をチャージしたいです。
      pronunciation: keitai no zandaka o chāji shitai desu
      english: I’d like to top up my phone.
      responses:
        - target: こちらのサイトからできます。
          pronunciation: kochira no saito kara dekimasu
          meaning: You can do it on this website.
        - target: このSIMはチャージできません。
          pronunciation: kono shimu wa chāji dekimasen
          meaning: This SIM can’t be topped up.
    report-no-data:
      intent: report_no_data
      target: モバイルデータ通信がつながりません。
      pronunciation: mobairu dēta tsūshin ga tsunagarimasen
      english: My mobile data isn’t working.
      responses:
        - target: 接続の設定を確認しますね。
          pronunciation: setsuzoku no settei o kakunin shimasu ne
          meaning: I’ll check the connection settings.
        - target: 再起動はしましたか？
          pronunciation: saikidō wa shimashita ka
          meaning: Have you restarted it?
          answers:
            - target: はい、しました。
              pronunciation: hai, shimashita
              english: Yes, I have.
            - target: 今やってみます。
              pronunciation: ima yatte mimasu
              english: I’ll try now.
  Accessories and repairs:
    backed-up:
      speakerRole: staff
      target: データのバックアップは取ってありますか？
      pronunciation: dēta no bakkuappu wa totte arimasu ka
      english: Have you backed up your data?
      responses:
        - target: はい、取ってあります。
          pronunciation: hai, totte arimasu
          meaning: Yes, I have.
        - target: いいえ。データは消さないでください。
          pronunciation: iie. dēta wa kesanaide kudasai
          meaning: No. Please don’t erase my data.
    buy-charger:
      intent: buy_charger
      target: このスマホ用の充電器が欲しいです。
      pronunciation: kono sumahoyō no jūdenki ga hoshii desu
      english: I need a charger for this phone.
      responses:
        - target: ケーブルも必要ですか？
          pronunciation: kēburu mo hitsuyō desu ka
          meaning: Do you need a cable too?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
        - target: この機種用は品切れです。
          pronunciation: kono kishuyō wa shinagire desu
          meaning: We’re out of them for this model.
    buy-plug-adapter:
      intent: buy_plug_adapter
      target: 日本のコンセント用の変換プラグはありますか？
      pronunciation: nihon no konsentoyō no henkan puragu wa arimasu ka
      audioText: にほんのコンセント用の変換プラグはありますか？
      english: Do you sell plug adapters for Japanese sockets?
      responses:
        - target: どちらの国のプラグですか？
          pronunciation: dochira no kuni no puragu desu ka
          meaning: Which country is your plug from?
          answers:
            - target: '{country}です。'
              pronunciation: '{country} desu'
              english: '{country}.'
              slots: {country: country}
            - target: これです。
              pronunciation: kore desu
              english: This one.
        - target: 旅行用品の売り場にございます。
          pronunciation: ryokō yōhin no uriba ni gozaimasu
          meaning: They’re with the travel goods.
    buy-power-bank:
      intent: buy_power_bank
      target: モバイルバッテリーは売っていますか？
      pronunciation: mobairu batterī wa utte imasu ka
      english: Do you sell power banks?
      responses:
        - target: はい、こちらはすぐ使えます。
          pronunciation: hai, kochira wa sugu tsukaemasu
          meaning: Yes, this one is ready to use.
        - target: レンタルのものならございます。
          pronunciation: rentaru no mono nara gozaimasu
          meaning: We only have ones for hire.
    report-broken-screen:
      intent: report_broken_screen
      target: 割れた画面を直せますか？
      pronunciation: wareta gamen o naosemasu ka
      english: Can you fix a broken screen?
      responses:
        - target: はい、一時間ほどで直せます。
          pronunciation: hai, ichijikan hodo de naosemasu
          audioText: はい、いちじかんほどで直せます。
          meaning: Yes, in about an hour.
        - target: 海外モデルは部品がありません。
          pronunciation: kaigai moderu wa buhin ga arimasen
          meaning: We have no parts for overseas models.
    report-phone-dead:
      intent: report_phone_dead
      target: スマホの電源が入りません。
      pronunciation: sumaho no dengen ga hairimasen
      english: My phone won’t turn on.
      responses:
        - target: 水にぬれましたか？
          pronunciation: mizu ni nuremashita ka
          meaning: Did it get wet?
          answers:
            - target: 分かりません。
              pronunciation: wakarimasen
              english: I don’t know.
            - target: はい、ぬれました。
              pronunciation: hai, nuremashita
              english: Yes, it did.
            - target: ぬれていません。
              pronunciation: nurete imasen
              english: No, it didn’t.
        - target: まず充電してみましょう。
          pronunciation: mazu jūden shite mimashō
          meaning: Let’s try charging it first.
    ask-repair-cost:
      intent: ask_repair_cost
      target: 修理代はいくらですか？
      pronunciation: shūridai wa ikura desu ka
      english: How much will the repair cost?
      responses:
        - target: 一万五千円ほどです。
          pronunciation: ichimangosen en hodo desu
          audioText: いちまんごせんえんほどです。
          meaning: About fifteen thousand yen.
        - target: 中を見てから、お見積もりします。
          pronunciation: naka o mite kara, omitsumori shimasu
          meaning: I’ll give you a quote once I’ve looked inside.
    ask-repair-ready:
      intent: ask_repair_ready
      target: いつ仕上がりますか？
      pronunciation: itsu shiagarimasu ka
      english: When will it be ready?
      responses:
        - target: 今日の夕方六時です。
          pronunciation: kyō no yūgata rokuji desu
          audioText: きょうの夕方ろくじです。
          meaning: At six this evening.
        - target: 部品の取り寄せに三日かかります。
          pronunciation: buhin no toriyose ni mikka kakarimasu
          audioText: 部品の取り寄せにみっかかかります。
          meaning: The part will take three days to arrive.
