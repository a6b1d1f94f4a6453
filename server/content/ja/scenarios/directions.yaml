note: >-
  Open with “sumimasen” and show the name in Japanese or a pin on a map. Most streets have no names, as addresses count blocks, so people
  steer by traffic lights, convenience stores and station exits. Listen for migi (right), hidari (left) and massugu (straight on); any
  police box will look up an address.
sections:
  Asking the way:
    where-going:
      speakerRole: staff
      target: どちらへ行かれますか？
      pronunciation: dochira e ikaremasu ka
      english: Where are you trying to go?
      responses:
        - target: '{place}へ行きたいです。'
          pronunciation: '{place} e ikitai desu'
          meaning: I want to go to {place}.
          slots: {place: place}
        - target: ここへ行きたいです。
          pronunciation: koko e ikitai desu
          meaning: I want to go here.
    on-foot:
      speakerRole: staff
      target: 歩いて行かれますか？
      pronunciation: aruite ikaremasu ka
      english: Are you going on foot?
      responses:
        - target: はい、歩きです。
          pronunciation: hai, aruki desu
          meaning: Yes, on foot.
        - target: 車です。
          pronunciation: kuruma desu
          meaning: By car.
        - target: 電車かバスで行きたいです。
          pronunciation: densha ka basu de ikitai desu
          meaning: I’d like to go by train or bus.
    ask-nearest-place:
      intent: ask_nearest_place
      target: 一番近い{amenity}はどこですか？
      pronunciation: ichiban chikai {amenity} wa doko desu ka
      audioText: いちばん近い{amenity}はどこですか？
      english: Where is the nearest {amenity}?
      slots: {amenity: amenity}
      responses:
        - target: まっすぐ行って、右側です。
          pronunciation: massugu itte, migigawa desu
          audioText: まっすぐいって、右側です。
          meaning: Straight on, and it’s on the right.
        - target: 次の角を左です。
          pronunciation: tsugi no kado o hidari desu
          audioText: 次のかどを左です。
          meaning: Left at the next corner.
        - target: この近くにはありません。
          pronunciation: kono chikaku ni wa arimasen
          meaning: There isn’t one near here.
    ask-way-to-place:
      intent: ask_way_to_place
      target: '{place}へはどう行けばいいですか？'
      pronunciation: '{place} e wa dō ikeba ii desu ka'
      english: How do I get to {place}?
      slots: {place: place}
      responses:
        - target: 二つ目の信号を右に曲がってください。
          pronunciation: futatsume no shingō o migi ni magatte kudasai
          meaning: Turn right at the second set of lights.
        - target: 遠いので、バスがいいですよ。
          pronunciation: tōi node, basu ga ii desu yo
          meaning: It’s far, so a bus is best.
        - target: すみません、地元の者ではないんです。
          pronunciation: sumimasen, jimoto no mono de wa nai n desu
          meaning: Sorry, I’m not from round here.
    ask-way-to-address:
      intent: ask_way_to_address
      target: '{address}を探しています。'
      pronunciation: '{address} o sagashite imasu'
      english: I’m looking for {address}.
      slots: {address: address}
      responses:
        - target: 一本裏の通りですね。
          pronunciation: ippon ura no tōri desu ne
          audioText: いっぽん裏の通りですね。
          meaning: It’s one street behind this one.
        - target: 交番で聞くと分かりますよ。
          pronunciation: kōban de kiku to wakarimasu yo
          meaning: They’ll know at the police box.
    state-lost:
      intent: state_lost
      target: 道に迷ってしまいました。
      pronunciation: michi ni mayotte shimaimashita
      english: I’m lost.
      responses:
        - target: どこへ行きたいですか？
          pronunciation: doko e ikitai desu ka
          meaning: Where do you want to go?
          answers:
            - target: '{place}へ行きたいです。'
              pronunciation: '{place} e ikitai desu'
              english: I want to go to {place}.
              slots: {place: place}
            - target: 地図でお見せします。
              pronunciation: chizu de omise shimasu
              english: I’ll show you on the map.
        - target: 駅まで一緒に行きましょう。
          pronunciation: eki made issho ni ikimashō
          meaning: I’ll walk you to the station.
    ask-show-on-map:
      intent: ask_show_on_map
      target: 地図で場所を教えてもらえますか？
      pronunciation: chizu de basho o oshiete moraemasu ka
      english: Can you show me on the map?
      responses:
        - target: 今いるのがここで、目的地はここです。
          pronunciation: ima iru no ga koko de, mokutekichi wa koko desu
          meaning: We’re here, and the place you want is here.
        - target: この地図の外ですね。
          pronunciation: kono chizu no soto desu ne
          meaning: It’s off this map.
    ask-point-way:
      intent: ask_point_way
      target: 方向を指で示してもらえますか？
      pronunciation: hōkō o yubi de shimeshite moraemasu ka
      english: Could you point the way?
      responses:
        - target: あっちです。あの高いビルのほうです。
          pronunciation: atchi desu. ano takai biru no hō desu
          meaning: That way, towards the tall building.
        - target: 今来た道を戻ってください。
          pronunciation: ima kita michi o modotte kudasai
          meaning: Go back the way you came.
    ask-guide-there:
      intent: ask_guide_there
      target: そこまで案内していただけますか？
      pronunciation: soko made annai shite itadakemasu ka
      english: Could you guide me there?
      responses:
        - target: いいですよ。こちらです。
          pronunciation: ii desu yo. kochira desu
          meaning: Of course. This way.
        - target: 途中までなら、ご一緒できます。
          pronunciation: tochū made nara, goissho dekimasu
          meaning: I can take you part of the way.
    ask-where-embassy:
      intent: ask_where_embassy
      target: 私の国の大使館か領事館はどこですか？
      pronunciation: watashi no kuni no taishikan ka ryōjikan wa doko desu ka
      english: Where is my country’s embassy or consulate?
      responses:
        - target: どちらの国ですか？
          pronunciation: dochira no kuni desu ka
          meaning: Which country?
          answers:
            - target: '{country}です。'
              pronunciation: '{country} desu'
              english: '{country}.'
              slots: {country: country}
            - target: これが私のパスポートです。
              pronunciation: kore ga watashi no pasupōto desu
              english: Here’s my passport.
        - target: 交番で聞いてみてください。
          pronunciation: kōban de kiite mite kudasai
          meaning: Try asking at a police box.
  How far:
    ask-is-far:
      intent: ask_is_far
      target: 遠いですか？
      pronunciation: tōi desu ka
      english: Is it far?
      responses:
        - target: すぐそこですよ。
          pronunciation: sugu soko desu yo
          meaning: It’s just over there.
        - target: けっこう距離があります。
          pronunciation: kekkō kyori ga arimasu
          meaning: It’s quite a way.
    ask-walkable:
      intent: ask_walkable
      target: 歩いて行けますか？
      pronunciation: aruite ikemasu ka
      english: Can I walk there?
      responses:
        - target: 歩けますが、坂道です。
          pronunciation: arukemasu ga, sakamichi desu
          meaning: You can, but it’s hilly.
        - target: 歩くのは無理ですね。
          pronunciation: aruku no wa muri desu ne
          meaning: You can’t really walk it.
    ask-walking-minutes:
      intent: ask_walking_minutes
      target: 歩いて何分ですか？
      pronunciation: aruite nanpun desu ka
      audioText: 歩いてなんぷんですか？
      english: How many minutes on foot?
      responses:
        - target: 五分くらいです。
          pronunciation: gofun kurai desu
          audioText: ごふんくらいです。
          meaning: About five.
        - target: 三十分はかかります。
          pronunciation: sanjuppun wa kakarimasu
          audioText: サンジュップンはかかります。
          meaning: At least thirty.
    ask-way-without-steps:
      intent: ask_way_without_steps
      target: 階段のない道はありますか？
      pronunciation: kaidan no nai michi wa arimasu ka
      english: Is there a way without steps?
      responses:
        - target: 遠回りですが、あちらから行けます。
          pronunciation: tōmawari desu ga, achira kara ikemasu
          meaning: It’s longer, but you can go that way.
        - target: どの道にも階段があります。
          pronunciation: dono michi ni mo kaidan ga arimasu
          meaning: Every way has steps.
  On the way:
    see-the-lights:
      speakerRole: staff
      target: あの信号が見えますか？
      pronunciation: ano shingō ga miemasu ka
      english: Can you see those traffic lights?
      responses:
        - target: はい、見えます。
          pronunciation: hai, miemasu
          meaning: Yes, I can.
        - target: どれですか？
          pronunciation: dore desu ka
          meaning: Which ones?
    confirm-direction:
      intent: confirm_direction
      target: この道で合っていますか？
      pronunciation: kono michi de atte imasu ka
      english: Is this the right way?
      responses:
        - target: はい、合っています。
          pronunciation: hai, atte imasu
          meaning: Yes, it is.
        - target: 反対方向ですよ。
          pronunciation: hantai hōkō desu yo
          meaning: It’s the opposite way.
    confirm-left:
      intent: confirm_left
      target: 左に曲がりますか？
      pronunciation: hidari ni magarimasu ka
      english: Do I turn left?
      responses:
        - target: はい、コンビニの角を左です。
          pronunciation: hai, konbini no kado o hidari desu
          audioText: はい、コンビニのかどを左です。
          meaning: Yes, left at the convenience store.
        - target: いいえ、右です。
          pronunciation: iie, migi desu
          meaning: No, right.
    confirm-right:
      intent: confirm_right
      target: 右に曲がりますか？
      pronunciation: migi ni magarimasu ka
      english: Do I turn right?
      responses:
        - target: はい、橋を渡ってから右です。
          pronunciation: hai, hashi o watatte kara migi desu
          meaning: Yes, cross the bridge, then turn right.
        - target: いいえ、左です。
          pronunciation: iie, hidari desu
          meaning: No, left.
    confirm-straight:
      intent: confirm_straight
      target: まっすぐですか？
      pronunciation: massugu desu ka
      english: Straight on?
      responses:
        - target: はい、突き当たりまでまっすぐです。
          pronunciation: hai, tsukiatari made massugu desu
          meaning: Yes, straight on to the end.
        - target: 踏切の手前で曲がってください。
          pronunciation: fumikiri no temae de magatte kudasai
          meaning: Turn before the level crossing.
    ask-street-name:
      intent: ask_street_name
      target: ここは何という通りですか？
      pronunciation: koko wa nan to iu tōri desu ka
      audioText: ここはなんという通りですか？
      english: What street is this?
      responses:
        - target: 中央通りです。
          pronunciation: chūō-dōri desu
          meaning: It’s Chūō-dōri.
        - target: この道に名前はないんです。
          pronunciation: kono michi ni namae wa nai n desu
          meaning: This street has no name.
    ask-landmark:
      target: 目印はありますか？
      pronunciation: mejirushi wa arimasu ka
      english: Is there a landmark to look for?
      responses:
        - target: 向かいに郵便局があります。
          pronunciation: mukai ni yūbinkyoku ga arimasu
          meaning: There’s a post office opposite.
        - target: 赤い鳥居が見えてきます。
          pronunciation: akai torii ga miete kimasu
          meaning: You’ll see a red shrine gate.
    ask-entrance:
      intent: ask_entrance
      target: 入口はどこですか？
      pronunciation: iriguchi wa doko desu ka
      audioText: いりぐちはどこですか？
      english: Where’s the entrance?
      responses:
        - target: 建物の反対側です。
          pronunciation: tatemono no hantaigawa desu
          meaning: On the other side of the building.
        - target: その階段を下りた所です。
          pronunciation: sono kaidan o orita tokoro desu
          audioText: その階段をおりた所です。
          meaning: At the bottom of those stairs.
    ask-exit:
      intent: ask_exit
      target: 出口はどこですか？
      pronunciation: deguchi wa doko desu ka
      audioText: でぐちはどこですか？
      english: Where’s the exit?
      responses:
        - target: 黄色い案内に沿って進んでください。
          pronunciation: kiiroi annai ni sotte susunde kudasai
          meaning: Follow the yellow signs.
        - target: 何口に出たいですか？
          pronunciation: naniguchi ni detai desu ka
          audioText: なにぐちに出たいですか？
          meaning: Which exit do you want?
          answers:
            - target: 一番近い出口です。
              pronunciation: ichiban chikai deguchi desu
              audioText: いちばん近いでぐちです。
              english: The nearest one.
            - target: '{place}に近い出口です。'
              pronunciation: '{place} ni chikai deguchi desu'
              audioText: '{place}に近いでぐちです。'
              english: The one near {place}.
              slots: {place: place=taxi_rank}
