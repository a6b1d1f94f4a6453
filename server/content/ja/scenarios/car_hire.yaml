note: >-
  Bring your passport, your own licence and an international driving permit under the 1949 Geneva Convention; licences from a few countries,
  including Germany, France and Switzerland, need an official Japanese translation instead. Children under six must use a child seat. Ask
  for an ETC card for tolls, and report even a scratch to the police, or the insurance may not pay.
sections:
  Collecting:
    licence-please:
      speakerRole: staff
      target: 国際免許証とパスポートをお願いします。
      pronunciation: kokusai menkyoshō to pasupōto o onegai shimasu
      english: Your international driving permit and passport, please.
      responses:
        - target: はい、どうぞ。
          pronunciation: hai, dōzo
          meaning: Here you are.
        - target: 免許証の翻訳文を持っています。
          pronunciation: menkyoshō no hon’yakubun o motte imasu
          meaning: I have a translation of my licence.
    who-drives:
      speakerRole: staff
      target: 運転されるのは何名様ですか？
      pronunciation: unten sareru no wa nanmei-sama desu ka
      audioText: 運転されるのはなんめい様ですか？
      english: How many of you will be driving?
      responses:
        - target: 私一人です。
          pronunciation: watashi hitori desu
          audioText: 私ひとりです。
          meaning: Just me.
        - target: '{people}です。'
          pronunciation: '{people} desu'
          meaning: '{people}.'
          slots: {people: people}
    collect-hire-car:
      intent: collect_hire_car
      target: '{name}の名前で車を予約しています。'
      pronunciation: '{name} no namae de kuruma o yoyaku shite imasu'
      english: I’ve booked a car in the name of {name}.
      slots: {name: name}
      responses:
        - target: お待ちしておりました。免許証を拝見します。
          pronunciation: omachi shite orimashita. menkyoshō o haiken shimasu
          meaning: We’ve been expecting you. May I see your licence?
          answers:
            - target: はい、どうぞ。
              pronunciation: hai, dōzo
              english: Here you are.
            - target: 今、出します。
              pronunciation: ima, dashimasu
              english: I’ll get it out now.
        - target: ご予約は別の営業所です。
          pronunciation: goyoyaku wa betsu no eigyōsho desu
          meaning: Your booking is at another branch.
    hire-car:
      intent: hire_car
      target: 車を{duration}借りたいです。
      pronunciation: kuruma o {duration} karitai desu
      english: I’d like to hire a car for {duration}.
      slots: {duration: duration}
      responses:
        - target: 何名様でご利用ですか？
          pronunciation: nanmei-sama de goriyō desu ka
          audioText: なんめい様でご利用ですか？
          meaning: For how many people?
          answers:
            - target: '{people}です。'
              pronunciation: '{people} desu'
              english: '{people}.'
              slots: {people: people}
            - target: 私一人です。
              pronunciation: watashi hitori desu
              audioText: 私ひとりです。
              english: Just me.
        - target: あいにく空きがございません。
          pronunciation: ainiku aki ga gozaimasen
          audioText: あいにくあきがございません。
          meaning: I’m afraid we have none free.
    present-driving-licence:
      intent: present_driving_licence
      target: これが私の運転免許証です。
      pronunciation: kore ga watashi no unten menkyoshō desu
      english: Here’s my driving licence.
      responses:
        - target: 国際免許証もお持ちですか？
          pronunciation: kokusai menkyoshō mo omochi desu ka
          meaning: Do you have an international permit too?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 翻訳文ならあります。
              pronunciation: hon’yakubun nara arimasu
              english: I have a translation instead.
            - target: 持っていません。
              pronunciation: motte imasen
              english: I don’t have one.
        - target: コピーを取らせていただきます。
          pronunciation: kopī o torasete itadakimasu
          meaning: I’ll take a copy.
    ask-automatic-car:
      intent: ask_automatic_car
      target: オートマの車はありますか？
      pronunciation: ōtoma no kuruma wa arimasu ka
      english: Do you have an automatic?
      responses:
        - target: はい、全車オートマです。
          pronunciation: hai, zensha ōtoma desu
          meaning: Yes, they’re all automatic.
        - target: 今は軽自動車だけ空いています。
          pronunciation: ima wa keijidōsha dake aite imasu
          audioText: 今はけいじどうしゃだけあいています。
          meaning: Only a kei minicar is free now.
    ask-hire-child-seat:
      intent: ask_hire_child_seat
      target: '{child_age}の子ども用のチャイルドシートが必要です。'
      pronunciation: '{child_age} no kodomoyō no chairudo shīto ga hitsuyō desu'
      english: I need a child seat for a child aged {child_age}.
      slots: {child_age: child_seat_age}
      responses:
        - target: 体重は何キロですか？
          pronunciation: taijū wa nankiro desu ka
          audioText: 体重はなんきろですか？
          meaning: How many kilos does the child weigh?
          answers:
            - target: 分かりません。
              pronunciation: wakarimasen
              english: I don’t know.
            - target: '{kilos}です。'
              pronunciation: '{kilos} desu'
              english: '{kilos}.'
              slots: {kilos: kilos=12}
        - target: 申し訳ありません、すべて貸し出し中です。
          pronunciation: mōshiwake arimasen, subete kashidashichū desu
          meaning: I’m sorry, they’re all out.
    ask-hand-controls:
      intent: ask_hand_controls
      target: 手動運転装置の付いた車はありますか？
      pronunciation: shudō unten sōchi no tsuita kuruma wa arimasu ka
      english: Do you have a car with hand controls?
      responses:
        - target: ほかの営業所に問い合わせます。
          pronunciation: hoka no eigyōsho ni toiawasemasu
          meaning: I’ll ask our other branches.
        - target: 当社では扱っておりません。
          pronunciation: tōsha de wa atsukatte orimasen
          meaning: We don’t offer them.
    add-second-driver:
      intent: add_second_driver
      target: 運転する人をもう一人追加できますか？
      pronunciation: unten suru hito o mō hitori tsuika dekimasu ka
      audioText: 運転する人をもうひとり追加できますか？
      english: Can I add a second driver?
      responses:
        - target: はい、その方の免許証もお願いします。
          pronunciation: hai, sono kata no menkyoshō mo onegai shimasu
          audioText: はい、そのかたの免許証もお願いします。
          meaning: Yes, I’ll need their licence too.
        - target: ご本人がいらっしゃらないと登録できません。
          pronunciation: gohonnin ga irassharanai to tōroku dekimasen
          meaning: They have to be here to be registered.
    ask-etc-card:
      target: ETCカードを借りられますか？
      pronunciation: ītīshī kādo o kariraremasu ka
      english: Can I hire an ETC toll card?
      responses:
        - target: はい、通行料は返却時に精算します。
          pronunciation: hai, tsūkōryō wa henkyakuji ni seisan shimasu
          meaning: Yes, you settle the tolls when you return.
        - target: 在庫がないので、一般レーンを通ってください。
          pronunciation: zaiko ga nai node, ippan rēn o tōtte kudasai
          audioText: 在庫がないので、一般レーンをとおってください。
          meaning: We have none left, so use the general lanes.
    ask-english-satnav:
      target: カーナビを英語にしてもらえますか？
      pronunciation: kānabi o eigo ni shite moraemasu ka
      english: Could you set the satnav to English?
      responses:
        - target: はい、目的地は電話番号で検索できます。
          pronunciation: hai, mokutekichi wa denwa bangō de kensaku dekimasu
          meaning: Yes. You can search for places by phone number.
        - target: このナビは日本語のみです。
          pronunciation: kono nabi wa nihongo nomi desu
          audioText: このナビはにほんごのみです。
          meaning: This one is Japanese only.
  Insurance:
    add-waiver:
      speakerRole: staff
      target: 免責補償には加入されますか？
      pronunciation: menseki hoshō ni wa kanyū saremasu ka
      english: Will you take the excess waiver?
      responses:
        - target: はい、お願いします。
          pronunciation: hai, onegai shimasu
          meaning: Yes, please.
        - target: いくらですか？
          pronunciation: ikura desu ka
          meaning: How much is it?
    ask-insurance-cover:
      intent: ask_insurance_cover
      target: 保険では何が補償されますか？
      pronunciation: hoken de wa nani ga hoshō saremasu ka
      audioText: 保険ではなにが補償されますか？
      english: What does the insurance cover?
      responses:
        - target: 対人、対物、車両の損害です。
          pronunciation: taijin, taibutsu, sharyō no songai desu
          meaning: Injury to others, damage to property and damage to the car.
        - target: タイヤの破損や鍵の紛失は対象外です。
          pronunciation: taiya no hason ya kagi no funshitsu wa taishōgai desu
          meaning: Tyre damage and lost keys aren’t covered.
    ask-insurance-excess:
      intent: ask_insurance_excess
      target: 免責額はいくらですか？
      pronunciation: mensekigaku wa ikura desu ka
      english: How much is the excess?
      responses:
        - target: 対物と車両で、それぞれ五万円です。
          pronunciation: taibutsu to sharyō de, sorezore goman en desu
          audioText: 対物と車両で、それぞれごまんえんです。
          meaning: Fifty thousand yen each for property and the car.
        - target: このプランなら自己負担はありません。
          pronunciation: kono puran nara jiko futan wa arimasen
          meaning: With this plan there’s nothing for you to pay.
    ask-downtime-charge:
      target: 事故の時、休業補償の料金はかかりますか？
      pronunciation: jiko no toki, kyūgyō hoshō no ryōkin wa kakarimasu ka
      english: After an accident, is there a charge for the car being off the road?
      responses:
        - target: はい、保険とは別にかかります。
          pronunciation: hai, hoken to wa betsu ni kakarimasu
          meaning: Yes, it’s separate from the insurance.
        - target: このプランなら免除されます。
          pronunciation: kono puran nara menjo saremasu
          meaning: With this plan it’s waived.
    decline-extra-insurance:
      intent: decline_extra_insurance
      target: 追加の保険は要りません。
      pronunciation: tsuika no hoken wa irimasen
      english: I don’t want any extra insurance.
      responses:
        - target: では、こちらにご署名ください。
          pronunciation: de wa, kochira ni goshomei kudasai
          meaning: Sign here, then, please.
        - target: 事故の際は自己負担がございます。
          pronunciation: jiko no sai wa jiko futan ga gozaimasu
          meaning: After an accident, you’ll have to pay part of the cost.
    ask-hire-deposit:
      intent: ask_hire_deposit
      target: 保証金はいくらですか？
      pronunciation: hoshōkin wa ikura desu ka
      english: How much is the deposit?
      responses:
        - target: 保証金は必要ありません。
          pronunciation: hoshōkin wa hitsuyō arimasen
          meaning: There’s no deposit.
        - target: カードで三万円お預かりします。
          pronunciation: kādo de sanman en oazukari shimasu
          audioText: カードでさんまんえんお預かりします。
          meaning: We hold thirty thousand yen on your card.
  The car:
    check-together:
      speakerRole: staff
      target: 一緒に車の傷を確認してください。
      pronunciation: issho ni kuruma no kizu o kakunin shite kudasai
      english: Please check the car for scratches with me.
      responses:
        - target: はい、見ましょう。
          pronunciation: hai, mimashō
          meaning: Yes, let’s look.
        - target: 写真を撮ってもいいですか？
          pronunciation: shashin o totte mo ii desu ka
          meaning: May I take photos?
    note-existing-damage:
      intent: note_existing_damage
      target: ここに傷があります。記録してください。
      pronunciation: koko ni kizu ga arimasu. kiroku shite kudasai
      english: There’s a scratch here. Please note it down.
      responses:
        - target: はい、用紙に書き加えます。
          pronunciation: hai, yōshi ni kakikuwaemasu
          meaning: Yes, I’ll add it to the form.
        - target: それはもう記録してあります。
          pronunciation: sore wa mō kiroku shite arimasu
          meaning: That’s already recorded.
    ask-fuel-type:
      intent: ask_fuel_type
      target: 燃料は何ですか？
      pronunciation: nenryō wa nan desu ka
      audioText: 燃料はなんですか？
      english: What fuel does it take?
      responses:
        - target: レギュラーガソリンです。赤いノズルです。
          pronunciation: regyurā gasorin desu. akai nozuru desu
          meaning: Regular petrol, from the red nozzle.
        - target: 軽油です。緑のノズルです。
          pronunciation: keiyu desu. midori no nozuru desu
          meaning: Diesel, from the green nozzle.
    ask-winter-tyres:
      target: スタッドレスタイヤは付いていますか？
      pronunciation: sutaddoresu taiya wa tsuite imasu ka
      english: Does it have winter tyres?
      responses:
        - target: はい、付いています。
          pronunciation: hai, tsuite imasu
          meaning: Yes, it does.
        - target: ノーマルタイヤなので、雪道は走れません。
          pronunciation: nōmaru taiya na node, yukimichi wa hashiremasen
          audioText: ノーマルタイヤなので、ゆきみちは走れません。
          meaning: It has ordinary tyres, so don’t drive on snow.
    ask-breakdown-number:
      intent: ask_breakdown_number
      target: 故障したら、どこに電話すればいいですか？
      pronunciation: koshō shitara, doko ni denwa sureba ii desu ka
      english: Who do I call if it breaks down?
      responses:
        - target: この番号です。二十四時間つながります。
          pronunciation: kono bangō desu. nijūyojikan tsunagarimasu
          audioText: この番号です。にじゅうよじかんつながります。
          meaning: This number. It’s answered day and night.
        - target: 事故の時は、先に警察へ電話してください。
          pronunciation: jiko no toki wa, saki ni keisatsu e denwa shite kudasai
          meaning: After an accident, call the police first.
  Returning:
    ask-where-return-car:
      intent: ask_where_return_car
      target: 車はどこに返せばいいですか？
      pronunciation: kuruma wa doko ni kaeseba ii desu ka
      english: Where do I return the car?
      responses:
        - target: この営業所にお願いします。
          pronunciation: kono eigyōsho ni onegai shimasu
          meaning: To this branch, please.
        - target: ほかの営業所なら、乗り捨て料金がかかります。
          pronunciation: hoka no eigyōsho nara, norisute ryōkin ga kakarimasu
          meaning: At another branch there’s a one-way fee.
    ask-return-full:
      intent: ask_return_full
      target: 満タンにして返す必要がありますか？
      pronunciation: mantan ni shite kaesu hitsuyō ga arimasu ka
      english: Do I have to return it with a full tank?
      responses:
        - target: はい、給油のレシートもお持ちください。
          pronunciation: hai, kyūyu no reshīto mo omochi kudasai
          meaning: Yes, and bring the fuel receipt.
        - target: 走行距離で精算することもできます。
          pronunciation: sōkō kyori de seisan suru koto mo dekimasu
          meaning: You can also pay by distance driven.
    dispute-car-damage:
      intent: dispute_car_damage
      target: その傷は最初からありました。
      pronunciation: sono kizu wa saisho kara arimashita
      english: That damage was already there.
      responses:
        - target: 出発時の記録を確認します。
          pronunciation: shuppatsuji no kiroku o kakunin shimasu
          meaning: I’ll check the record from when you left.
        - target: 写真はございますか？
          pronunciation: shashin wa gozaimasu ka
          meaning: Do you have a photo?
          answers:
            - target: はい、この写真です。
              pronunciation: hai, kono shashin desu
              english: Yes, this photo.
            - target: 写真はありません。
              pronunciation: shashin wa arimasen
              english: I don’t have a photo.
