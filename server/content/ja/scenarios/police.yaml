note: >-
  Start at a kōban, the neighbourhood police box, which handles lost property, thefts and directions; if it is empty, use the phone on the
  desk. Visitors must carry their passport at all times and show it when an officer asks. You are usually given a report number rather than
  a copy, so write it down for your insurer. In an emergency dial 110.
sections:
  Making a report:
    what-happened:
      speakerRole: staff
      target: どうされましたか？
      pronunciation: dō saremashita ka
      english: What’s happened?
      responses:
        - target: '{belonging}をなくしました。'
          pronunciation: '{belonging} o nakushimashita'
          meaning: I’ve lost my {belonging}.
          slots: {belonging: belonging}
        - target: '{belonging}を盗まれました。'
          pronunciation: '{belonging} o nusumaremashita'
          meaning: Someone has stolen my {belonging}.
          slots: {belonging: belonging}
        - target: 道を教えてください。
          pronunciation: michi o oshiete kudasai
          meaning: Please tell me the way.
    contact-details:
      speakerRole: staff
      target: 日本での連絡先を教えてください。
      pronunciation: nihon de no renrakusaki o oshiete kudasai
      audioText: にほんでの連絡先を教えてください。
      english: Please give me your contact details in Japan.
      responses:
        - target: '{address}に泊まっています。'
          pronunciation: '{address} ni tomatte imasu'
          meaning: I’m staying at {address}.
          slots: {address: address}
        - target: メールアドレスでもいいですか？
          pronunciation: mēru adoresu de mo ii desu ka
          meaning: Is an email address all right?
    ask-police-station:
      intent: ask_police_station
      target: 警察署はどこですか？
      pronunciation: keisatsusho wa doko desu ka
      english: Where’s the police station?
      responses:
        - target: この通りをまっすぐ行った左側です。
          pronunciation: kono tōri o massugu itta hidarigawa desu
          audioText: この通りをまっすぐいった左側です。
          meaning: Straight along this street, on the left.
        - target: 駅前の交番のほうが近いですよ。
          pronunciation: ekimae no kōban no hō ga chikai desu yo
          meaning: The police box by the station is nearer.
    ask-interpreter:
      intent: ask_interpreter
      target: 通訳が必要です。
      pronunciation: tsūyaku ga hitsuyō desu
      english: I need an interpreter.
      responses:
        - target: 何語ですか？
          pronunciation: nanigo desu ka
          audioText: なにごですか？
          meaning: Which language?
          answers:
            - target: 英語です。
              pronunciation: eigo desu
              english: English.
            - target: 母語ではありませんが、英語なら分かります。
              pronunciation: bogo de wa arimasen ga, eigo nara wakarimasu
              english: It isn’t my first language, but I understand English.
        - target: 電話で通訳につなぎます。
          pronunciation: denwa de tsūyaku ni tsunagimasu
          meaning: I’ll connect an interpreter by phone.
    report-theft:
      intent: report_theft
      target: 盗難の被害届を出したいです。
      pronunciation: tōnan no higaitodoke o dashitai desu
      english: I’d like to report a theft.
      responses:
        - target: 何を盗まれましたか？
          pronunciation: nani o nusumaremashita ka
          audioText: なにを盗まれましたか？
          meaning: What was stolen?
          answers:
            - target: '{belonging}です。'
              pronunciation: '{belonging} desu'
              english: My {belonging}.
              slots: {belonging: belonging}
            - target: 荷物全部です。
              pronunciation: nimotsu zenbu desu
              english: All my luggage.
        - target: お掛けください。詳しく伺います。
          pronunciation: okake kudasai. kuwashiku ukagaimasu
          meaning: Take a seat, and I’ll get the details.
    report-car-break-in:
      intent: report_car_break_in
      target: 車上荒らしに遭いました。
      pronunciation: shajō arashi ni aimashita
      audioText: しゃじょう荒らしに遭いました。
      english: My car has been broken into.
      responses:
        - target: 車はどこにありますか？
          pronunciation: kuruma wa doko ni arimasu ka
          meaning: Where is the car?
          answers:
            - target: '{place}の近くです。'
              pronunciation: '{place} no chikaku desu'
              english: Near {place}.
              slots: {place: place}
            - target: 地図でお見せします。
              pronunciation: chizu de omise shimasu
              english: I’ll show you on the map.
        - target: 車には触らずにお待ちください。
          pronunciation: kuruma ni wa sawarazu ni omachi kudasai
          meaning: Wait, and don’t touch the car.
    report-scam:
      intent: report_scam
      target: お金をだまし取られました。
      pronunciation: okane o damashitoraremashita
      audioText: おかねをだまし取られました。
      english: I’ve been scammed out of money.
      responses:
        - target: いくら払いましたか？
          pronunciation: ikura haraimashita ka
          meaning: How much did you pay?
          answers:
            - target: '{yen}くらいです。'
              pronunciation: '{yen} kurai desu'
              english: About {yen}.
              slots: {yen: yen=50000}
            - target: この明細のとおりです。
              pronunciation: kono meisai no tōri desu
              english: It’s on this statement.
        - target: カード会社にも、すぐ連絡してください。
          pronunciation: kādo gaisha ni mo, sugu renraku shite kudasai
          audioText: カードがいしゃにも、すぐ連絡してください。
          meaning: Contact your card company right away too.
    report-sexual-assault:
      intent: report_sexual_assault
      target: 性暴力の被害に遭いました。
      pronunciation: seibōryoku no higai ni aimashita
      english: I’ve been sexually assaulted.
      responses:
        - target: もう安全です。別の部屋でお話を伺います。
          pronunciation: mō anzen desu. betsu no heya de ohanashi o ukagaimasu
          meaning: You’re safe now. We’ll talk in a private room.
        - target: 病院へ付き添いましょうか？
          pronunciation: byōin e tsukisoimashō ka
          meaning: Shall we go with you to hospital?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: 少し時間をください。
              pronunciation: sukoshi jikan o kudasai
              english: Please give me a moment.
    ask-female-officer:
      intent: ask_female_officer
      target: 女性の警察官と話せますか？
      pronunciation: josei no keisatsukan to hanasemasu ka
      english: Could I speak to a female officer?
      responses:
        - target: はい、すぐ呼びます。
          pronunciation: hai, sugu yobimasu
          meaning: Yes, I’ll call one now.
        - target: 警察署から来るので、少しお待ちください。
          pronunciation: keisatsusho kara kuru node, sukoshi omachi kudasai
          meaning: She’ll come from the station, so please wait a little.
    ask-item-handed-in:
      intent: ask_item_handed_in
      target: '{belonging}の落とし物は届いていますか？'
      pronunciation: '{belonging} no otoshimono wa todoite imasu ka'
      english: Has anyone handed in my {belonging}?
      slots: {belonging: portable_belonging=phone}
      responses:
        - target: それらしいものが届いています。
          pronunciation: sore rashii mono ga todoite imasu
          meaning: Something like that has been handed in.
        - target: まだです。遺失届を出してください。
          pronunciation: mada desu. ishitsutodoke o dashite kudasai
          audioText: まだです。いしつとどけを出してください。
          meaning: Not yet. Please file a lost property report.
    ask-police-report-copy:
      intent: ask_police_report_copy
      target: 保険の請求用に、届け出の控えが必要です。
      pronunciation: hoken no seikyūyō ni, todokede no hikae ga hitsuyō desu
      english: I need a copy of the report for my insurance.
      responses:
        - target: 控えは出せませんが、受理番号をお渡しします。
          pronunciation: hikae wa dasemasen ga, juri bangō o owatashi shimasu
          meaning: We can’t give a copy, but here’s the report number.
        - target: 証明書は警察署で申請してください。
          pronunciation: shōmeisho wa keisatsusho de shinsei shite kudasai
          meaning: Apply for a certificate at the police station.
    report-lost-dog:
      intent: report_lost_dog
      target: 犬が逃げてしまいました。見かけませんでしたか？
      pronunciation: inu ga nigete shimaimashita. mikakemasen deshita ka
      english: My dog has run away. Have you seen it?
      responses:
        - target: あっちへ走っていきました。
          pronunciation: atchi e hashitte ikimashita
          meaning: It ran that way.
        - target: 見ていません。写真を見せてください。
          pronunciation: mite imasen. shashin o misete kudasai
          meaning: I haven’t. Show me a photo.
  The details:
    state-incident-time:
      intent: state_incident_time
      target: '{past_day}の{time}頃のことです。'
      pronunciation: '{past_day} no {time} goro no koto desu'
      audioText: '{past_day}の{time}ごろのことです。'
      english: It happened {past_day} at about {time}.
      slots: {past_day: past_day, time: time}
      responses:
        - target: 場所はどこですか？
          pronunciation: basho wa doko desu ka
          meaning: Where was it?
          answers:
            - target: '{place}の近くです。'
              pronunciation: '{place} no chikaku desu'
              english: Near {place}.
              slots: {place: place}
            - target: 地図でお見せします。
              pronunciation: chizu de omise shimasu
              english: I’ll show you on the map.
        - target: その時間の防犯カメラを確認します。
          pronunciation: sono jikan no bōhan kamera o kakunin shimasu
          meaning: We’ll check the security cameras for that time.
    state-incident-place:
      intent: state_incident_place
      target: '{place}の近くで起きました。'
      pronunciation: '{place} no chikaku de okimashita'
      english: It happened near {place}.
      slots: {place: place}
      responses:
        - target: 地図で指してください。
          pronunciation: chizu de sashite kudasai
          meaning: Point to it on the map.
        - target: 見ていた人はいますか？
          pronunciation: mite ita hito wa imasu ka
          meaning: Did anyone see it?
          answers:
            - target: 分かりません。
              pronunciation: wakarimasen
              english: I don’t know.
            - target: はい、連れが見ていました。
              pronunciation: hai, tsure ga mite imashita
              english: Yes, my companion did.
    describe-item-colour:
      intent: describe_item_colour
      target: 色は{colour}です。
      pronunciation: iro wa {colour} desu
      english: It’s {colour}.
      slots: {colour: colour}
      responses:
        - target: ほかに特徴はありますか？
          pronunciation: hoka ni tokuchō wa arimasu ka
          meaning: Is there anything else distinctive?
          answers:
            - target: 写真があります。
              pronunciation: shashin ga arimasu
              english: I have a photo.
            - target: 名前が書いてあります。
              pronunciation: namae ga kaite arimasu
              english: It has my name on it.
            - target: 特にありません。
              pronunciation: toku ni arimasen
              english: Nothing in particular.
        - target: 大きさを手で示してください。
          pronunciation: ōkisa o te de shimeshite kudasai
          meaning: Show me the size with your hands.
    state-bag-contents:
      intent: state_bag_contents
      target: 中に{small_belonging}が入っていました。
      pronunciation: naka ni {small_belonging} ga haitte imashita
      english: I had my {small_belonging} in it.
      slots: {small_belonging: small_belonging}
      responses:
        - target: ほかには何が入っていましたか？
          pronunciation: hoka ni wa nani ga haitte imashita ka
          audioText: ほかにはなにが入っていましたか？
          meaning: What else was in it?
          answers:
            - target: '{small_belonging}です。'
              pronunciation: '{small_belonging} desu'
              english: My {small_belonging}.
              slots: {small_belonging: small_belonging=cash}
            - target: それだけです。
              pronunciation: sore dake desu
              english: That’s all.
        - target: この欄に書いてください。
          pronunciation: kono ran ni kaite kudasai
          meaning: Write it in this box.
    state-item-value:
      intent: state_item_value
      target: '{yen}くらいの価値があります。'
      pronunciation: '{yen} kurai no kachi ga arimasu'
      english: It’s worth about {yen}.
      slots: {yen: yen=30000}
      responses:
        - target: その金額で記録します。
          pronunciation: sono kingaku de kiroku shimasu
          meaning: I’ll record that amount.
        - target: 購入時のレシートはありますか？
          pronunciation: kōnyūji no reshīto wa arimasu ka
          meaning: Do you have the receipt?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: いいえ、ありません。
              pronunciation: iie, arimasen
              english: No, I don’t.
    describe-suspect:
      intent: describe_suspect
      target: '{adult_age}くらいの男でした。'
      pronunciation: '{adult_age} kurai no otoko deshita'
      english: It was a man of about {adult_age}.
      slots: {adult_age: adult_age}
      responses:
        - target: 服は何色でしたか？
          pronunciation: fuku wa naniiro deshita ka
          audioText: 服はなにいろでしたか？
          meaning: What colour were his clothes?
          answers:
            - target: 覚えていません。
              pronunciation: oboete imasen
              english: I don’t remember.
            - target: '{colour}でした。'
              pronunciation: '{colour} deshita'
              english: They were {colour}.
              slots: {colour: colour}
        - target: 顔を見れば分かりますか？
          pronunciation: kao o mireba wakarimasu ka
          meaning: Would you recognise his face?
          answers:
            - target: 分かると思います。
              pronunciation: wakaru to omoimasu
              english: I think so.
            - target: 自信がありません。
              pronunciation: jishin ga arimasen
              english: I’m not sure.
    state-suspect-unseen:
      intent: state_suspect_unseen
      target: 犯人は見ていません。
      pronunciation: hannin wa mite imasen
      english: I didn’t see who it was.
      responses:
        - target: いつ気づきましたか？
          pronunciation: itsu kizukimashita ka
          meaning: When did you notice?
          answers:
            - target: ついさっきです。
              pronunciation: tsui sakki desu
              english: Just now.
            - target: '{time}頃です。'
              pronunciation: '{time} goro desu'
              audioText: '{time}ごろです。'
              english: At about {time}.
              slots: {time: time}
        - target: 分かる範囲で結構です。
          pronunciation: wakaru han’i de kekkō desu
          meaning: Just tell me what you know.
    ask-contact-if-found:
      intent: ask_contact_if_found
      target: 見つかったら連絡してください。
      pronunciation: mitsukattara renraku shite kudasai
      english: Please contact me if it’s found.
      responses:
        - target: ここに連絡先を書いてください。
          pronunciation: koko ni renrakusaki o kaite kudasai
          meaning: Write your contact details here.
        - target: 日本の電話番号が必要です。
          pronunciation: nihon no denwa bangō ga hitsuyō desu
          meaning: We need a Japanese phone number.
    ask-form-help:
      intent: ask_form_help
      target: この書類の記入を手伝っていただけますか？
      pronunciation: kono shorui no kinyū o tetsudatte itadakemasu ka
      english: Could you help me fill in this form?
      responses:
        - target: はい、一緒に書きましょう。
          pronunciation: hai, issho ni kakimashō
          meaning: Yes, let’s do it together.
        - target: ローマ字で大丈夫です。
          pronunciation: rōmaji de daijōbu desu
          meaning: Roman letters are fine.
    ask-security-cameras:
      intent: ask_security_cameras
      target: ここに防犯カメラはありますか？
      pronunciation: koko ni bōhan kamera wa arimasu ka
      english: Are there security cameras here?
      responses:
        - target: はい、映像を確認します。
          pronunciation: hai, eizō o kakunin shimasu
          meaning: Yes, we’ll check the footage.
        - target: すみません、ここにはありません。
          pronunciation: sumimasen, koko ni wa arimasen
          meaning: Sorry, there are none here.
    ask-passport-photos:
      intent: ask_passport_photos
      target: パスポート用の写真はどこで撮れますか？
      pronunciation: pasupōtoyō no shashin wa doko de toremasu ka
      english: Where can I get passport photos?
      responses:
        - target: 駅に証明写真機があります。
          pronunciation: eki ni shōmei shashinki ga arimasu
          meaning: There’s a photo booth at the station.
        - target: 近くの写真屋さんで撮れます。
          pronunciation: chikaku no shashin’ya san de toremasu
          meaning: At the photo shop nearby.
  Being stopped:
    show-passport:
      speakerRole: staff
      target: パスポートを見せていただけますか？
      pronunciation: pasupōto o misete itadakemasu ka
      english: May I see your passport?
      responses:
        - target: はい、これです。
          pronunciation: hai, kore desu
          meaning: Yes, here it is.
        - target: かばんから出します。
          pronunciation: kaban kara dashimasu
          meaning: I’ll get it out of my bag.
    check-bag:
      speakerRole: staff
      target: 持ち物を確認させてください。
      pronunciation: mochimono o kakunin sasete kudasai
      english: Let me check your belongings.
      responses:
        - target: はい、どうぞ。
          pronunciation: hai, dōzo
          meaning: Yes, go ahead.
        - target: 理由を教えてください。
          pronunciation: riyū o oshiete kudasai
          meaning: Please tell me why.
    ask-reason-stopped:
      intent: ask_reason_stopped
      target: なぜ止められたのですか？
      pronunciation: naze tomerareta no desu ka
      audioText: なぜとめられたのですか？
      english: Why have I been stopped?
      responses:
        - target: 防犯のための職務質問です。
          pronunciation: bōhan no tame no shokumu shitsumon desu
          meaning: It’s a routine crime prevention check.
        - target: 一時停止をしていませんでした。
          pronunciation: ichiji teishi o shite imasen deshita
          audioText: いちじ停止をしていませんでした。
          meaning: You didn’t stop at the stop sign.
    state-passport-at-hotel:
      intent: state_passport_at_hotel
      target: パスポートはホテルにあります。
      pronunciation: pasupōto wa hoteru ni arimasu
      english: My passport is at the hotel.
      responses:
        - target: ホテルまで一緒に確認に行きます。
          pronunciation: hoteru made issho ni kakunin ni ikimasu
          meaning: We’ll go to the hotel with you to check it.
        - target: パスポートは常に携帯する義務があります。
          pronunciation: pasupōto wa tsune ni keitai suru gimu ga arimasu
          meaning: You’re required to carry it at all times.
    ask-fine-amount:
      intent: ask_fine_amount
      target: 罰金はいくらですか？
      pronunciation: bakkin wa ikura desu ka
      english: How much is the fine?
      responses:
        - target: 七千円です。銀行か郵便局で納めてください。
          pronunciation: nanasen en desu. ginkō ka yūbinkyoku de osamete kudasai
          audioText: ななせんえんです。銀行か郵便局で納めてください。
          meaning: Seven thousand yen. Pay it at a bank or post office.
        - target: 今回は注意だけです。
          pronunciation: konkai wa chūi dake desu
          meaning: It’s only a warning this time.
    ask-lawyer:
      intent: ask_lawyer
      target: 署名する前に、弁護士と話したいです。
      pronunciation: shomei suru mae ni, bengoshi to hanashitai desu
      english: I want a lawyer before I sign anything.
      responses:
        - target: 弁護士会に連絡します。
          pronunciation: bengoshikai ni renraku shimasu
          meaning: We’ll contact the bar association.
        - target: 知っている弁護士はいますか？
          pronunciation: shitte iru bengoshi wa imasu ka
          meaning: Do you know a lawyer?
          answers:
            - target: いません。当番弁護士を呼んでください。
              pronunciation: imasen. tōban bengoshi o yonde kudasai
              english: No. Please call the duty lawyer.
            - target: 大使館に連絡してください。
              pronunciation: taishikan ni renraku shite kudasai
              english: Please contact my embassy.
