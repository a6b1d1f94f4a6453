note: >-
  Drugstores sell everyday remedies, but some medicines can be sold only while a pharmacist is on duty. Foreign prescriptions are not
  accepted, so you need a Japanese doctor for anything stronger. Show the name of the active ingredient rather than a brand, and mention
  everything else you take.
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
        - target: '{symptom}があります。'
          pronunciation: '{symptom} ga arimasu'
          meaning: I have {symptom}.
          slots: {symptom: symptom}
    since:
      speakerRole: staff
      target: いつからですか？
      pronunciation: itsu kara desu ka
      english: When did it start?
      responses:
        - target: 今朝からです。
          pronunciation: kesa kara desu
          meaning: This morning.
        - target: '{past_day}からです。'
          pronunciation: '{past_day} kara desu'
          meaning: It started {past_day}.
          slots: {past_day: past_day=three_days_ago}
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
        - target: '{own_medicine}を使っています。'
          pronunciation: '{own_medicine} o tsukatte imasu'
          meaning: I take {own_medicine}.
          slots: {own_medicine: own_medicine=metformin}
    allergy:
      speakerRole: staff
      target: お薬のアレルギーはございますか？
      pronunciation: okusuri no arerugī wa gozaimasu ka
      english: Are you allergic to any medicines?
      responses:
        - target: '{medicine}のアレルギーがあります。'
          pronunciation: '{medicine} no arerugī ga arimasu'
          meaning: I’m allergic to {medicine}.
          slots: {medicine: medicine=aspirin}
        - target: 特にありません。
          pronunciation: toku ni arimasen
          meaning: None that I know of.
    ask-duty-pharmacy:
      intent: ask_duty_pharmacy
      target: 今、開いている薬局はどこですか？
      pronunciation: ima, aite iru yakkyoku wa doko desu ka
      audioText: 今、あいているやっきょくはどこですか？
      english: Which pharmacy is open now?
      responses:
        - target: 駅前のドラッグストアが遅くまでやっています。
          pronunciation: ekimae no doraggusutoa ga osoku made yatte imasu
          meaning: The drugstore by the station stays open late.
        - target: この時間は、救急病院に行ってください。
          pronunciation: kono jikan wa, kyūkyū byōin ni itte kudasai
          audioText: この時間は、救急病院にいってください。
          meaning: At this hour, go to an emergency hospital.
    ask-private-word:
      intent: ask_private_word
      target: ほかの人に聞こえない所で相談できますか？
      pronunciation: hoka no hito ni kikoenai tokoro de sōdan dekimasu ka
      english: May I speak to you in private?
      responses:
        - target: こちらの相談コーナーへどうぞ。
          pronunciation: kochira no sōdan kōnā e dōzo
          meaning: Come to the consultation area.
        - target: 個室はないので、書いていただけますか？
          pronunciation: koshitsu wa nai node, kaite itadakemasu ka
          meaning: We have no private room. Could you write it down?
          answers:
            - target: はい、スマホでお見せします。
              pronunciation: hai, sumaho de omise shimasu
              english: Yes, I’ll show you on my phone.
            - target: またあとで来ます。
              pronunciation: mata ato de kimasu
              english: I’ll come back later.
    state-diabetes:
      intent: state_diabetes
      target: 私は糖尿病です。
      pronunciation: watashi wa tōnyōbyō desu
      english: I have diabetes.
      responses:
        - target: お使いの薬を見せてください。
          pronunciation: otsukai no kusuri o misete kudasai
          meaning: Please show me the medicines you use.
        - target: この薬は、先に医師に相談してください。
          pronunciation: kono kusuri wa, saki ni ishi ni sōdan shite kudasai
          meaning: Please ask a doctor before you take this medicine.
  Colds and stomach:
    headache:
      intent: ask_remedy_for_symptom
      target: '{ailment}に効く薬をください。'
      pronunciation: '{ailment} ni kiku kusuri o kudasai'
      english: Something for {ailment}, please.
      slots: {ailment: ailment}
      responses:
        - target: ほかに使っているお薬はありますか？
          pronunciation: hoka ni tsukatte iru okusuri wa arimasu ka
          meaning: Are you taking any other medicine?
          answers:
            - target: '{own_medicine}を使っています。'
              pronunciation: '{own_medicine} o tsukatte imasu'
              english: I take {own_medicine}.
              slots: {own_medicine: own_medicine=metformin}
            - target: 薬は使っていません。
              pronunciation: kusuri wa tsukatte imasen
              english: I take no medicine.
        - target: こちらをお試しください。
          pronunciation: kochira o otameshi kudasai
          meaning: Try this one.
        - target: その症状は、病院で診てもらってください。
          pronunciation: sono shōjō wa, byōin de mite moratte kudasai
          meaning: Please see a doctor about that.
    cold:
      target: 風邪を引いたようです。
      pronunciation: kaze o hiita yō desu
      english: I seem to have caught a cold.
      responses:
        - target: 熱はありますか？
          pronunciation: netsu wa arimasu ka
          meaning: Do you have a fever?
          answers:
            - target: はい、熱があります。
              pronunciation: hai, netsu ga arimasu
              english: Yes, I have a fever.
            - target: 熱はありません。
              pronunciation: netsu wa arimasen
              english: I don’t have a fever.
        - target: 総合風邪薬はこちらです。
          pronunciation: sōgō kazegusuri wa kochira desu
          audioText: 総合カゼグスリはこちらです。
          meaning: The all-in-one cold remedies are here.
    throat:
      intent: report_sore_throat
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
          answers:
            - target: はい、痰が出ます。
              pronunciation: hai, tan ga demasu
              english: Yes, there’s phlegm.
            - target: 乾いた咳です。
              pronunciation: kawaita seki desu
              english: It’s a dry cough.
        - target: ぜんそくはありませんか？
          pronunciation: zensoku wa arimasen ka
          meaning: Do you have asthma?
          answers:
            - target: ぜんそくがあります。
              pronunciation: zensoku ga arimasu
              english: I have asthma.
            - target: ぜんそくはありません。
              pronunciation: zensoku wa arimasen
              english: I don’t have asthma.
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
          answers:
            - target: はい、目もかゆいです。
              pronunciation: hai, me mo kayui desu
              english: Yes, my eyes itch too.
            - target: 鼻だけです。
              pronunciation: hana dake desu
              english: It’s only my nose.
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
          answers:
            - target: はい、食べました。
              pronunciation: hai, tabemashita
              english: Yes, I have.
            - target: 食べていません。
              pronunciation: tabete imasen
              english: No, I haven’t.
    diarrhoea:
      intent: report_diarrhoea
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
          answers:
            - target: '{duration}です。'
              pronunciation: '{duration} desu'
              english: For {duration}.
              slots: {duration: duration}
            - target: 一週間以上です。
              pronunciation: isshūkan ijō desu
              audioText: いっしゅうかん以上です。
              english: A week or more.
    travel-sick:
      target: 酔い止めが欲しいです。
      pronunciation: yoidome ga hoshii desu
      english: I need travel-sickness tablets.
      responses:
        - target: こちらです。飲み方は箱に書いてあります。
          pronunciation: kochira desu. nomikata wa hako ni kaite arimasu
          audioText: こちらです。ノミカタは、箱に書いてあります。
          meaning: Here you are. The directions are on the box.
        - target: 大人用でよろしいですか？
          pronunciation: otonayō de yoroshii desu ka
          meaning: For an adult?
          answers:
            - target: はい、そうです。
              pronunciation: hai, sō desu
              english: Yes, that’s right.
            - target: '{child_age}の子ども用です。'
              pronunciation: '{child_age} no kodomoyō desu'
              english: It’s for a child aged {child_age}.
              slots: {child_age: child_age=6}
    report-cold:
      intent: report_cold
      target: 風邪を引いて、咳が出ます。
      pronunciation: kaze o hiite, seki ga demasu
      english: I have a cold and a cough.
      responses:
        - target: いつからですか？
          pronunciation: itsu kara desu ka
          meaning: When did it start?
          answers:
            - target: '{past_day}からです。'
              pronunciation: '{past_day} kara desu'
              english: It started {past_day}.
              slots: {past_day: past_day=yesterday}
            - target: 一週間以上前からです。
              pronunciation: isshūkan ijō mae kara desu
              audioText: いっしゅうかん以上前からです。
              english: Over a week ago.
        - target: こちらの風邪薬は咳にも効きます。
          pronunciation: kochira no kazegusuri wa seki ni mo kikimasu
          audioText: こちらのかぜぐすりは咳にも効きます。
          meaning: This cold remedy helps coughs too.
    report-child-fever:
      intent: report_child_fever
      target: 子どもが熱を出しています。
      pronunciation: kodomo ga netsu o dashite imasu
      english: My child has a fever.
      responses:
        - target: お子様は何歳ですか？
          pronunciation: okosama wa nansai desu ka
          audioText: お子様はなんさいですか？
          meaning: How old is your child?
          answers:
            - target: '{child_age}です。'
              pronunciation: '{child_age} desu'
              english: Aged {child_age}.
              slots: {child_age: child_age}
            - target: まだ一歳になっていません。
              pronunciation: mada issai ni natte imasen
              audioText: まだいっさいになっていません。
              english: Under a year old.
        - target: ぐったりしていたら、すぐ受診してください。
          pronunciation: guttari shite itara, sugu jushin shite kudasai
          meaning: If they’re limp or listless, see a doctor at once.
    report-daughter-fever:
      intent: report_daughter_fever
      target: 娘が熱を出しています。
      pronunciation: musume ga netsu o dashite imasu
      english: My daughter has a fever.
      responses:
        - target: お子さんの年齢と体重を書いてください。
          pronunciation: okosan no nenrei to taijū o kaite kudasai
          meaning: Please write down her age and weight.
        - target: 小児科で診てもらってください。
          pronunciation: shōnika de mite moratte kudasai
          meaning: Please take her to a children’s doctor.
  Pain and skin:
    ask-painkiller:
      intent: ask_painkiller
      target: 痛み止めをください。
      pronunciation: itamidome o kudasai
      audioText: いたみどめをください。
      english: I need a painkiller.
      responses:
        - target: どこが痛みますか？
          pronunciation: doko ga itamimasu ka
          meaning: Where is the pain?
          answers:
            - target: '{body_part}が痛いです。'
              pronunciation: '{body_part} ga itai desu'
              english: My {body_part} hurts.
              slots: {body_part: body_part=head}
            - target: 生理痛です。
              pronunciation: seiritsū desu
              audioText: セイリツウです。
              english: It’s period pain.
        - target: ぜんそくや胃の病気はありますか？
          pronunciation: zensoku ya i no byōki wa arimasu ka
          meaning: Do you have asthma or stomach trouble?
          answers:
            - target: いいえ、ありません。
              pronunciation: iie, arimasen
              english: No, I don’t.
            - target: ぜんそくがあります。
              pronunciation: zensoku ga arimasu
              english: I have asthma.
            - target: 胃の病気があります。
              pronunciation: i no byōki ga arimasu
              english: I have stomach trouble.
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
          answers:
            - target: はい、むけています。
              pronunciation: hai, mukete imasu
              english: Yes, it’s broken.
            - target: むけていません。
              pronunciation: mukete imasen
              english: No, it isn’t.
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
          answers:
            - target: はい、救急車を呼んでください。
              pronunciation: hai, kyūkyūsha o yonde kudasai
              english: Yes, call an ambulance.
            - target: 少し休めば大丈夫です。
              pronunciation: sukoshi yasumeba daijōbu desu
              english: I’ll be all right after a rest.
    ask-blister-plasters:
      intent: ask_blister_plasters
      target: 靴ずれ用のばんそうこうはありますか？
      pronunciation: kutsuzureyō no bansōkō wa arimasu ka
      english: Do you have plasters for blisters?
      responses:
        - target: こちらの厚手のものがおすすめです。
          pronunciation: kochira no atsude no mono ga osusume desu
          meaning: I recommend these padded ones.
        - target: 普通のものしかございません。
          pronunciation: futsū no mono shika gozaimasen
          meaning: We only have ordinary ones.
    report-sunburn:
      intent: report_sunburn
      target: 日焼けして、ひりひりします。
      pronunciation: hiyake shite, hirihiri shimasu
      english: I’ve got sunburnt and it stings.
      responses:
        - target: よく冷やしてから、これを塗ってください。
          pronunciation: yoku hiyashite kara, kore o nutte kudasai
          meaning: Cool it well, then put this on.
        - target: 水ぶくれがあれば、皮膚科へ行ってください。
          pronunciation: mizubukure ga areba, hifuka e itte kudasai
          audioText: みずぶくれがあれば、皮膚科へいってください。
          meaning: If there are blisters, see a skin clinic.
    report-swollen-bite:
      intent: report_swollen_bite
      target: 虫に刺されて腫れています。
      pronunciation: mushi ni sasarete harete imasu
      english: I’ve been bitten by an insect and it’s swollen.
      responses:
        - target: この塗り薬をお試しください。
          pronunciation: kono nurigusuri o otameshi kudasai
          meaning: Try this ointment.
        - target: 息苦しさはありますか？
          pronunciation: ikigurushisa wa arimasu ka
          meaning: Are you having trouble breathing?
          answers:
            - target: 息苦しいです。救急車を呼んでください。
              pronunciation: ikigurushii desu. kyūkyūsha o yonde kudasai
              english: I am. Call an ambulance.
            - target: 息は普通にできます。
              pronunciation: iki wa futsū ni dekimasu
              english: I’m breathing normally.
    report-urine-burning:
      intent: report_urine_burning
      target: 排尿の時に、しみるように痛みます。
      pronunciation: hainyō no toki ni, shimiru yō ni itamimasu
      english: It burns when I pee.
      responses:
        - target: 膀胱炎かもしれないので、受診してください。
          pronunciation: bōkōen kamo shirenai node, jushin shite kudasai
          meaning: It may be cystitis, so please see a doctor.
        - target: 熱はありますか？
          pronunciation: netsu wa arimasu ka
          meaning: Do you have a fever?
          answers:
            - target: はい、熱があります。
              pronunciation: hai, netsu ga arimasu
              english: Yes, I have a fever.
            - target: 熱はありません。
              pronunciation: netsu wa arimasen
              english: I don’t have a fever.
    report-jellyfish-sting:
      intent: report_jellyfish_sting
      target: クラゲに刺されました。
      pronunciation: kurage ni sasaremashita
      english: I’ve been stung by a jellyfish.
      responses:
        - target: 刺されたところを見せてください。
          pronunciation: sasareta tokoro o misete kudasai
          meaning: Show me where you were stung.
        - target: すぐに病院で診てもらってください。
          pronunciation: sugu ni byōin de mite moratte kudasai
          meaning: Have it seen at a hospital right away.
    report-mild-allergic-reaction:
      intent: report_mild_allergic_reaction
      target: アレルギー反応が出ているようです。
      pronunciation: arerugī hannō ga dete iru yō desu
      english: I think I’m having an allergic reaction.
      responses:
        - target: 息苦しさや、唇や喉の腫れはありますか？
          pronunciation: ikigurushisa ya, kuchibiru ya nodo no hare wa arimasu ka
          meaning: Do you have any trouble breathing, or swelling of the lips or throat?
          answers:
            - target: はい。救急車を呼んでください。
              pronunciation: hai. kyūkyūsha o yonde kudasai
              english: Yes. Please call an ambulance.
            - target: いいえ、ありません。
              pronunciation: iie, arimasen
              english: No, I don’t.
        - target: すぐに病院で診てもらってください。
          pronunciation: sugu ni byōin de mite moratte kudasai
          meaning: See a doctor right away.
  Medicines:
    paracetamol:
      intent: ask_medicine_by_name
      target: '{pharmacy_medicine}はありますか？'
      pronunciation: '{pharmacy_medicine} wa arimasu ka'
      english: Do you have {pharmacy_medicine}?
      slots: {pharmacy_medicine: pharmacy_medicine=paracetamol}
      responses:
        - target: はい、ございます。
          pronunciation: hai, gozaimasu
          meaning: Yes, we do.
        - target: 当店にあるものは、処方箋が必要です。
          pronunciation: tōten ni aru mono wa, shohōsen ga hitsuyō desu
          meaning: The kind we stock needs a prescription.
        - target: 当店では扱っておりません。
          pronunciation: tōten de wa atsukatte orimasen
          meaning: We don’t stock it.
    same:
      intent: ask_equivalent_medicine
      target: これと同じ成分の薬はありますか？
      pronunciation: kore to onaji seibun no kusuri wa arimasu ka
      english: Do you have a medicine with the same ingredient as this?
      responses:
        - target: ございますが、量が違います。
          pronunciation: gozaimasu ga, ryō ga chigaimasu
          meaning: We do, but the strength differs.
        - target: 日本では処方箋が必要です。
          pronunciation: nihon de wa shohōsen ga hitsuyō desu
          audioText: ニホンでは処方箋が必要です。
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
      intent: ask_morning_after_pill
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
    ask-prescription-needed:
      intent: ask_prescription_needed
      target: 処方箋は必要ですか？
      pronunciation: shohōsen wa hitsuyō desu ka
      english: Do I need a prescription?
      responses:
        - target: 処方箋なしで買えます。
          pronunciation: shohōsen nashi de kaemasu
          meaning: You can buy it without one.
        - target: はい、日本の医師の処方箋が必要です。
          pronunciation: hai, nihon no ishi no shohōsen ga hitsuyō desu
          audioText: はい、にほんの医師の処方箋が必要です。
          meaning: Yes, one from a doctor in Japan.
    present-prescription:
      intent: present_prescription
      target: 海外の処方箋を持っています。
      pronunciation: kaigai no shohōsen o motte imasu
      english: I have a prescription from abroad.
      responses:
        - target: 海外のものは使えないので、病院で見せてください。
          pronunciation: kaigai no mono wa tsukaenai node, byōin de misete kudasai
          meaning: Foreign ones aren’t valid, so show it at a clinic.
        - target: 近くのクリニックをご紹介します。
          pronunciation: chikaku no kurinikku o goshōkai shimasu
          meaning: I’ll direct you to a clinic nearby.
    report-medicine-run-out:
      intent: report_medicine_run_out
      target: '{own_medicine}を切らしてしまいました。'
      pronunciation: '{own_medicine} o kirashite shimaimashita'
      english: I’ve run out of {own_medicine}.
      slots: {own_medicine: own_medicine}
      responses:
        - target: すぐ受診できる病院を探します。
          pronunciation: sugu jushin dekiru byōin o sagashimasu
          meaning: I’ll find a clinic that can see you now.
        - target: お薬の箱か説明書はお持ちですか？
          pronunciation: okusuri no hako ka setsumeisho wa omochi desu ka
          meaning: Do you have the box or leaflet?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 今は持っていません。
              pronunciation: ima wa motte imasen
              english: I don’t have it with me.
  Taking it:
    ask-dose:
      intent: ask_dose
      target: 一回にどのくらい、一日に何回使えばいいですか？
      pronunciation: ikkai ni dono kurai, ichinichi ni nankai tsukaeba ii desu ka
      audioText: いっかいにどのくらい、いちにちになんかい使えばいいですか？
      english: How much do I take, and how often?
      responses:
        - target: 量と回数を書いてお渡しします。
          pronunciation: ryō to kaisū o kaite owatashi shimasu
          meaning: I’ll write down the amount and how often.
        - target: 箱のこの表示のとおりに使ってください。
          pronunciation: hako no kono hyōji no tōri ni tsukatte kudasai
          meaning: Follow this label on the box.
    dose:
      answerInput: dose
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
      intent: ask_drowsiness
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
    pregnant:
      intent: ask_safe_in_pregnancy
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
    ask-take-with-food:
      intent: ask_take_with_food
      answerInput: dose
      target: 食事と一緒に飲んだほうがいいですか？
      pronunciation: shokuji to issho ni nonda hō ga ii desu ka
      english: Should I take it with food?
      responses:
        - target: 食後に飲んでください。
          pronunciation: shokugo ni nonde kudasai
          meaning: Take it after food.
        - target: 食前に飲んでください。
          pronunciation: shokuzen ni nonde kudasai
          meaning: Take it before food.
        - target: 食事に関係なく飲めます。
          pronunciation: shokuji ni kankei naku nomemasu
          meaning: You can take it with or without food.
    ask-drug-interaction:
      intent: ask_drug_interaction
      target: これは{own_medicine}と併用できますか？
      pronunciation: kore wa {own_medicine} to heiyō dekimasu ka
      english: Can I take this with {own_medicine}?
      slots: {own_medicine: own_medicine=warfarin}
      responses:
        - target: はい、併用できます。
          pronunciation: hai, heiyō dekimasu
          meaning: Yes, they can be taken together.
        - target: 併用しないでください。
          pronunciation: heiyō shinaide kudasai
          meaning: Don’t take them together.
        - target: 医師に確認が必要です。
          pronunciation: ishi ni kakunin ga hitsuyō desu
          meaning: You need to check with a doctor.
    ask-safe-breastfeeding:
      intent: ask_safe_breastfeeding
      target: 授乳中でも使えますか？
      pronunciation: junyūchū de mo tsukaemasu ka
      english: Can I take this while breastfeeding?
      responses:
        - target: 授乳中でも使えます。
          pronunciation: junyūchū de mo tsukaemasu
          meaning: It can be used while breastfeeding.
        - target: 授乳中は使わないでください。
          pronunciation: junyūchū wa tsukawanaide kudasai
          meaning: Don’t use it while breastfeeding.
        - target: 先に医師にご相談ください。
          pronunciation: saki ni ishi ni gosōdan kudasai
          meaning: Please ask a doctor first.
    ask-child-suitable:
      intent: ask_child_suitable
      target: これは{child_age}の子どもに使えますか？
      pronunciation: kore wa {child_age} no kodomo ni tsukaemasu ka
      english: Is this suitable for a child aged {child_age}?
      slots: {child_age: child_age}
      responses:
        - target: はい、その年齢なら使えます。
          pronunciation: hai, sono nenrei nara tsukaemasu
          meaning: Yes, it can be used at that age.
        - target: その年齢では使えません。
          pronunciation: sono nenrei de wa tsukaemasen
          meaning: It can’t be used at that age.
  Other things:
    period:
      target: 生理用品はどこですか？
      pronunciation: seiri yōhin wa doko desu ka
      audioText: せいり用品はどこですか？
      english: Where are the period products?
      responses:
        - target: 奥の棚です。
          pronunciation: oku no tana desu
          meaning: On the shelves at the back.
        - target: ナプキンですか、タンポンですか？
          pronunciation: napukin desu ka, tanpon desu ka
          meaning: Pads or tampons?
          answers:
            - target: ナプキンです。
              pronunciation: napukin desu
              english: Pads.
            - target: タンポンです。
              pronunciation: tanpon desu
              english: Tampons.
    lenses:
      target: コンタクトの洗浄液を探しています。
      pronunciation: kontakuto no senjōeki o sagashite imasu
      english: I’m looking for contact lens solution.
      responses:
        - target: ソフトですか、ハードですか？
          pronunciation: sofuto desu ka, hādo desu ka
          meaning: For soft or hard lenses?
          answers:
            - target: ソフトです。
              pronunciation: sofuto desu
              english: Soft.
            - target: ハードです。
              pronunciation: hādo desu
              english: Hard.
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
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 小さめをください。
              pronunciation: chiisame o kudasai
              english: Small ones, please.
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
          answers:
            - target: '{kilos}です。'
              pronunciation: '{kilos} desu'
              english: '{kilos}.'
              slots: {kilos: kilos}
            - target: 新生児です。
              pronunciation: shinseiji desu
              english: My baby is a newborn.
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
    ask-toiletry:
      intent: ask_toiletry
      target: '{toiletry}を探しています。'
      pronunciation: '{toiletry} o sagashite imasu'
      english: I’m looking for {toiletry}.
      slots: {toiletry: toiletry}
      responses:
        - target: 売り場までご案内します。
          pronunciation: uriba made goannai shimasu
          meaning: I’ll take you to the shelf.
        - target: 申し訳ありません、置いておりません。
          pronunciation: mōshiwake arimasen, oite orimasen
          meaning: I’m sorry, we don’t stock that.
