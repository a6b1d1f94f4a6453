note: >-
  Drugstores sell everyday remedies, but some medicines can be sold only while a pharmacist is on duty. Foreign prescriptions are not accepted, so you need a Japanese doctor for anything stronger. Show the name of the active ingredient rather than a brand, and mention everything else you take.
sections:
  Asking for help:
    pharmacist:
      target: 薬剤師さんはいますか？
      pronunciation: yakuzaishi-san wa imasu ka
      english: Is there a pharmacist here?
      responses:
        - target: はい、お呼びします。
          pronunciation: hai, oyobi shimasu
          meaning: Yes, I’ll call them.
        - target: ただいま不在です。
          pronunciation: tadaima fuzai desu
          meaning: Not at the moment.
    symptoms:
      speakerRole: staff
      target: どのような症状ですか？
      pronunciation: dono yō na shōjō desu ka
      english: What are your symptoms?
      responses:
        - target: 熱と咳があります。
          pronunciation: netsu to seki ga arimasu
          audioText: 熱とせきがあります。
          meaning: I have a fever and a cough.
        - target: ここが痛いです。
          pronunciation: koko ga itai desu
          meaning: It hurts here.
    since:
      speakerRole: staff
      target: いつからですか？
      pronunciation: itsu kara desu ka
      english: When did it start?
      responses:
        - target: 今朝からです。
          pronunciation: kesa kara desu
          meaning: This morning.
        - target: 三日前からです。
          pronunciation: mikka mae kara desu
          audioText: みっか前からです。
          meaning: Three days ago.
    who:
      speakerRole: staff
      target: お使いになるのはご本人ですか？
      pronunciation: otsukai ni naru no wa gohonnin desu ka
      english: Is it for you?
      responses:
        - target: はい、私です。
          pronunciation: hai, watashi desu
          meaning: Yes, it’s for me.
        - target: 子どもが使います。
          pronunciation: kodomo ga tsukaimasu
          meaning: It’s for my child.
    other-medicine:
      speakerRole: staff
      target: ほかに飲んでいるお薬はありますか？
      pronunciation: hoka ni nonde iru okusuri wa arimasu ka
      english: Are you taking any other medicine?
      responses:
        - target: これを毎日飲んでいます。
          pronunciation: kore o mainichi nonde imasu
          meaning: I take this every day.
        - target: ほかには飲んでいません。
          pronunciation: hoka ni wa nonde imasen
          meaning: Nothing else.
    allergy:
      speakerRole: staff
      target: お薬のアレルギーはございますか？
      pronunciation: okusuri no arerugī wa gozaimasu ka
      english: Are you allergic to any medicines?
      responses:
        - target: アスピリンのアレルギーがあります。
          pronunciation: asupirin no arerugī ga arimasu
          meaning: I’m allergic to aspirin.
        - target: 特にありません。
          pronunciation: toku ni arimasen
          meaning: None that I know of.
  Symptoms:
    headache:
      target: 頭痛の薬をください。
      pronunciation: zutsū no kusuri o kudasai
      english: Something for a headache, please.
      responses:
        - target: 胃は弱くないですか？
          pronunciation: i wa yowaku nai desu ka
          meaning: Do you have a sensitive stomach?
        - target: こちらが早く効きます。
          pronunciation: kochira ga hayaku kikimasu
          meaning: This one works quickly.
    cold:
      target: 風邪を引いたようです。
      pronunciation: kaze o hiita yō desu
      english: I seem to have caught a cold.
      responses:
        - target: 熱はありますか？
          pronunciation: netsu wa arimasu ka
          meaning: Do you have a fever?
        - target: 総合風邪薬はこちらです。
          pronunciation: sōgō kazegusuri wa kochira desu
          audioText: 総合カゼグスリはこちらです。
          meaning: The all-in-one cold remedies are here.
    throat:
      target: 喉が痛いです。
      pronunciation: nodo ga itai desu
      english: I have a sore throat.
      responses:
        - target: トローチとスプレーがございます。
          pronunciation: torōchi to supurē ga gozaimasu
          meaning: We have lozenges and sprays.
        - target: 飲み込めないほどなら受診してください。
          pronunciation: nomikomenai hodo nara jushin shite kudasai
          meaning: See a doctor if you can’t swallow.
    cough:
      target: 咳が止まりません。
      pronunciation: seki ga tomarimasen
      audioText: せきが止まりません。
      english: I can’t stop coughing.
      responses:
        - target: 痰は出ますか？
          pronunciation: tan wa demasu ka
          audioText: タンは出ますか？
          meaning: Is there any phlegm?
        - target: ぜんそくはありませんか？
          pronunciation: zensoku wa arimasen ka
          meaning: Do you have asthma?
    diarrhoea:
      target: 下痢をしています。
      pronunciation: geri o shite imasu
      english: I have diarrhoea.
      responses:
        - target: 水分をしっかり取ってください。
          pronunciation: suibun o shikkari totte kudasai
          meaning: Drink plenty of fluids.
        - target: 熱や血便があれば病院へ行ってください。
          pronunciation: netsu ya ketsuben ga areba byōin e itte kudasai
          audioText: 熱や血便があれば病院へいってください。
          meaning: See a doctor if there’s fever or blood.
    stomach:
      target: 胃がもたれて、吐き気がします。
      pronunciation: i ga motarete, hakike ga shimasu
      english: I have indigestion and feel sick.
      responses:
        - target: この胃薬をお試しください。
          pronunciation: kono igusuri o otameshi kudasai
          meaning: Try this stomach medicine.
        - target: 生ものを食べましたか？
          pronunciation: namamono o tabemashita ka
          audioText: なまものを食べましたか？
          meaning: Have you eaten anything raw?
    constipation:
      target: 便秘の薬はありますか？
      pronunciation: benpi no kusuri wa arimasu ka
      english: Do you have anything for constipation?
      responses:
        - target: こちらは効き目が穏やかです。
          pronunciation: kochira wa kikime ga odayaka desu
          meaning: This one is gentle.
        - target: 何日続いていますか？
          pronunciation: nannichi tsuzuite imasu ka
          audioText: なんにち続いていますか？
          meaning: How many days has it been?
    hay-fever:
      target: 花粉症で鼻水がひどいです。
      pronunciation: kafunshō de hanamizu ga hidoi desu
      english: My nose is streaming with hay fever.
      responses:
        - target: 眠くなりにくいのはこちらです。
          pronunciation: nemuku narinikui no wa kochira desu
          meaning: This one is less likely to make you drowsy.
        - target: 目のかゆみもありますか？
          pronunciation: me no kayumi mo arimasu ka
          meaning: Are your eyes itchy too?
    travel-sick:
      target: 酔い止めが欲しいです。
      pronunciation: yoidome ga hoshii desu
      english: I need travel-sickness tablets.
      responses:
        - target: 乗る三十分前に飲んでください。
          pronunciation: noru sanjuppun mae ni nonde kudasai
          audioText: 乗るさんじゅっぷん前に飲んでください。
          meaning: Take it thirty minutes before you travel.
        - target: 大人用でよろしいですか？
          pronunciation: otonayō de yoroshii desu ka
          meaning: For an adult?
    bite:
      target: 虫に刺されてかゆいです。
      pronunciation: mushi ni sasarete kayui desu
      english: I have an itchy insect bite.
      responses:
        - target: このかゆみ止めを塗ってください。
          pronunciation: kono kayumidome o nutte kudasai
          meaning: Put on this anti-itch cream.
        - target: 腫れがひどいので皮膚科へどうぞ。
          pronunciation: hare ga hidoi node hifuka e dōzo
          meaning: It’s badly swollen, so see a skin clinic.
    blister:
      target: 靴ずれができました。
      pronunciation: kutsuzure ga dekimashita
      english: My shoes have given me a blister.
      responses:
        - target: 厚手のばんそうこうがいいですよ。
          pronunciation: atsude no bansōkō ga ii desu yo
          meaning: A padded plaster is best.
        - target: 皮はむけていますか？
          pronunciation: kawa wa mukete imasu ka
          meaning: Is the skin broken?
    sprain:
      target: 足首をひねりました。
      pronunciation: ashikubi o hinerimashita
      english: I’ve twisted my ankle.
      responses:
        - target: 湿布とサポーターがございます。
          pronunciation: shippu to sapōtā ga gozaimasu
          meaning: We have pain-relief patches and supports.
        - target: 歩けなければ整形外科へ行ってください。
          pronunciation: arukenakereba seikei geka e itte kudasai
          audioText: 歩けなければ整形外科へいってください。
          meaning: If you can’t walk, go to an orthopaedic clinic.
    heat:
      target: 暑さで頭がくらくらします。
      pronunciation: atsusa de atama ga kurakura shimasu
      english: The heat is making me dizzy.
      responses:
        - target: 座って経口補水液を飲んでください。
          pronunciation: suwatte keikō hosuieki o nonde kudasai
          meaning: Sit down and drink this rehydration solution.
        - target: 熱中症かもしれません。救急車を呼びますか？
          pronunciation: netchūshō kamo shiremasen. kyūkyūsha o yobimasu ka
          meaning: It may be heatstroke. Shall I call an ambulance?
    tooth:
      target: 歯が痛みます。
      pronunciation: ha ga itamimasu
      english: I have toothache.
      responses:
        - target: 痛み止めで一時的に抑えられます。
          pronunciation: itamidome de ichijiteki ni osaeraremasu
          meaning: A painkiller will ease it for a while.
        - target: 近くに歯医者がありますよ。
          pronunciation: chikaku ni haisha ga arimasu yo
          meaning: There’s a dentist nearby.
  Medicines:
    paracetamol:
      target: アセトアミノフェンはありますか？
      pronunciation: asetoaminofen wa arimasu ka
      english: Do you have paracetamol?
      responses:
        - target: はい、タイレノールがそうです。
          pronunciation: hai, tairenōru ga sō desu
          meaning: Yes, that’s Tylenol.
        - target: ほかの成分も入ったものだけです。
          pronunciation: hoka no seibun mo haitta mono dake desu
          meaning: Only combined with other ingredients.
    same:
      target: これと同じ成分の薬はありますか？
      pronunciation: kore to onaji seibun no kusuri wa arimasu ka
      english: Do you have a medicine with the same ingredient as this?
      responses:
        - target: ございますが、量が違います。
          pronunciation: gozaimasu ga, ryō ga chigaimasu
          meaning: We do, but the strength differs.
        - target: 日本では処方箋が必要です。
          pronunciation: nihon de wa shohōsen ga hitsuyō desu
          meaning: In Japan it needs a prescription.
    prescription:
      target: この処方箋をお願いします。
      pronunciation: kono shohōsen o onegai shimasu
      english: I’d like this prescription made up.
      responses:
        - target: 十五分ほどお待ちください。
          pronunciation: jūgofun hodo omachi kudasai
          audioText: じゅうごふんほどお待ちください。
          meaning: It’ll be about fifteen minutes.
        - target: 海外の処方箋はお受けできません。
          pronunciation: kaigai no shohōsen wa ouke dekimasen
          meaning: We can’t accept foreign prescriptions.
    insurance:
      speakerRole: staff
      target: 日本の健康保険はお持ちですか？
      pronunciation: nihon no kenkō hoken wa omochi desu ka
      english: Do you have Japanese health insurance?
      responses:
        - target: いいえ、自費で払います。
          pronunciation: iie, jihi de haraimasu
          meaning: No, I’ll pay myself.
        - target: 旅行保険だけです。
          pronunciation: ryokō hoken dake desu
          meaning: Only travel insurance.
    dose:
      target: 一日に何回飲めばいいですか？
      pronunciation: ichinichi ni nankai nomeba ii desu ka
      audioText: いちにちになんかい飲めばいいですか？
      english: How many times a day do I take it?
      responses:
        - target: 三回、食後に飲んでください。
          pronunciation: sankai, shokugo ni nonde kudasai
          meaning: Three times, after meals.
        - target: 箱に英語で書いておきますね。
          pronunciation: hako ni eigo de kaite okimasu ne
          meaning: I’ll write it on the box in English.
    drowsy:
      target: 飲むと眠くなりますか？
      pronunciation: nomu to nemuku narimasu ka
      english: Will it make me drowsy?
      responses:
        - target: はい、運転は避けてください。
          pronunciation: hai, unten wa sakete kudasai
          meaning: Yes, so don’t drive.
        - target: 眠くなる成分は入っていません。
          pronunciation: nemuku naru seibun wa haitte imasen
          meaning: It has nothing that causes drowsiness.
    combine:
      target: この薬と一緒に飲んでも大丈夫ですか？
      pronunciation: kono kusuri to issho ni nonde mo daijōbu desu ka
      english: Is it safe to take with this medicine?
      responses:
        - target: 一緒に飲んでも問題ありません。
          pronunciation: issho ni nonde mo mondai arimasen
          meaning: They can be taken together.
        - target: 一緒には飲まないでください。
          pronunciation: issho ni wa nomanaide kudasai
          meaning: Don’t take them together.
    pregnant:
      target: 妊娠中でも使えますか？
      pronunciation: ninshinchū de mo tsukaemasu ka
      english: Can I use it while pregnant?
      responses:
        - target: 妊娠中は使えません。
          pronunciation: ninshinchū wa tsukaemasen
          meaning: It can’t be used in pregnancy.
        - target: 先に医師にご相談ください。
          pronunciation: saki ni ishi ni gosōdan kudasai
          meaning: Please ask a doctor first.
    child:
      target: 子どもに飲ませられますか？
      pronunciation: kodomo ni nomaseraremasu ka
      english: Can I give it to a child?
      responses:
        - target: 年齢と体重を教えてください。
          pronunciation: nenrei to taijū o oshiete kudasai
          meaning: Tell me their age and weight.
        - target: 十五歳未満は飲めません。
          pronunciation: jūgosai miman wa nomemasen
          meaning: It’s not for under-fifteens.
    alcohol:
      target: 服用中にお酒を飲んでもいいですか？
      pronunciation: fukuyōchū ni osake o nonde mo ii desu ka
      english: Can I drink alcohol while taking it?
      responses:
        - target: お酒は控えてください。
          pronunciation: osake wa hikaete kudasai
          meaning: Please avoid alcohol.
        - target: どのお薬か見せてください。
          pronunciation: dono okusuri ka misete kudasai
          meaning: Show me which medicine it is.
    tablets:
      target: 粉ではなく錠剤はありますか？
      pronunciation: kona de wa naku jōzai wa arimasu ka
      english: Do you have tablets rather than powder?
      responses:
        - target: 同じものの錠剤がございます。
          pronunciation: onaji mono no jōzai ga gozaimasu
          meaning: It comes in tablets too.
        - target: こちらは顆粒だけです。
          pronunciation: kochira wa karyū dake desu
          audioText: こちらはカリュウだけです。
          meaning: This only comes as granules.
    morning-after:
      target: 緊急避妊薬は扱っていますか？
      pronunciation: kinkyū hinin’yaku wa atsukatte imasu ka
      english: Do you supply emergency contraception?
      responses:
        - target: はい、薬剤師が別室でお話を伺います。
          pronunciation: hai, yakuzaishi ga besshitsu de ohanashi o ukagaimasu
          meaning: Yes, the pharmacist will talk to you in private.
        - target: 当店にはないので、扱っている所をお調べします。
          pronunciation: tōten ni wa nai node, atsukatte iru tokoro o oshirabe shimasu
          meaning: Not here, so I’ll find you somewhere that does.
  Other things:
    period:
      target: 生理用品はどこですか？
      pronunciation: seiri yōhin wa doko desu ka
      english: Where are the period products?
      responses:
        - target: 奥の棚です。
          pronunciation: oku no tana desu
          meaning: On the shelves at the back.
        - target: ナプキンですか、タンポンですか？
          pronunciation: napukin desu ka, tanpon desu ka
          meaning: Pads or tampons?
    lenses:
      target: コンタクトの洗浄液を探しています。
      pronunciation: kontakuto no senjōeki o sagashite imasu
      english: I’m looking for contact lens solution.
      responses:
        - target: ソフトですか、ハードですか？
          pronunciation: sofuto desu ka, hādo desu ka
          meaning: For soft or hard lenses?
        - target: 目薬の隣にございます。
          pronunciation: megusuri no tonari ni gozaimasu
          meaning: It’s next to the eye drops.
    sunscreen:
      target: 敏感肌用の日焼け止めはありますか？
      pronunciation: binkanhadayō no hiyakedome wa arimasu ka
      english: Do you have sun cream for sensitive skin?
      responses:
        - target: こちらはアルコール不使用です。
          pronunciation: kochira wa arukōru fushiyō desu
          meaning: This one is alcohol-free.
        - target: テスターでお試しください。
          pronunciation: tesutā de otameshi kudasai
          meaning: Try the tester.
    thermometer:
      target: 体温計とマスクをください。
      pronunciation: taionkei to masuku o kudasai
      english: A thermometer and some masks, please.
      responses:
        - target: マスクは普通サイズでよろしいですか？
          pronunciation: masuku wa futsū saizu de yoroshii desu ka
          meaning: Regular-size masks?
        - target: 体温計は脇で測るタイプです。
          pronunciation: taionkei wa waki de hakaru taipu desu
          meaning: The thermometer goes under your arm.
    nappies:
      target: おむつの小さいパックはありますか？
      pronunciation: omutsu no chiisai pakku wa arimasu ka
      english: Do you have a small pack of nappies?
      responses:
        - target: お子様は何キロですか？
          pronunciation: okosama wa nankiro desu ka
          audioText: お子様はなんキロですか？
          meaning: How many kilos does your child weigh?
        - target: 大きいパックだけです。
          pronunciation: ōkii pakku dake desu
          meaning: Only large packs.
    condoms:
      target: コンドームはどこにありますか？
      pronunciation: kondōmu wa doko ni arimasu ka
      english: Where are the condoms?
      responses:
        - target: 衛生用品のコーナーです。
          pronunciation: eisei yōhin no kōnā desu
          meaning: In the personal care section.
        - target: ご案内します。
          pronunciation: goannai shimasu
          meaning: I’ll show you.
    doctor:
      target: 英語が通じる病院は近くにありますか？
      pronunciation: eigo ga tsūjiru byōin wa chikaku ni arimasu ka
      english: Is there an English-speaking clinic nearby?
      responses:
        - target: 駅前のクリニックなら通じます。
          pronunciation: ekimae no kurinikku nara tsūjimasu
          meaning: The clinic by the station speaks English.
        - target: 今日は休日診療所だけです。
          pronunciation: kyō wa kyūjitsu shinryōjo dake desu
          audioText: 今日は休日シンリョウジョだけです。
          meaning: Only the out-of-hours clinic is open today.
    itemised:
      target: 保険の請求用に明細書をください。
      pronunciation: hoken no seikyūyō ni meisaisho o kudasai
      english: An itemised receipt for my insurance claim, please.
      responses:
        - target: 領収書と一緒にお渡しします。
          pronunciation: ryōshūsho to issho ni owatashi shimasu
          meaning: I’ll give it to you with the receipt.
        - target: 日本語のものになります。
          pronunciation: nihongo no mono ni narimasu
          meaning: It will be in Japanese.
    tax-free:
      target: 免税で買えますか？
      pronunciation: menzei de kaemasu ka
      english: Can I buy this tax-free?
      responses:
        - target: パスポートをお願いします。
          pronunciation: pasupōto o onegai shimasu
          meaning: Your passport, please.
        - target: 日本で使う分は対象外です。
          pronunciation: nihon de tsukau bun wa taishōgai desu
          meaning: Not for things you’ll use in Japan.
