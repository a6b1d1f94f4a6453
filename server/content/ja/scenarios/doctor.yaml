note: >-
  For everyday illness go to a clinic, such as 内科 for general medicine or 小児科 for children, as large hospitals charge extra without a
  referral. Bring your passport and your medicines, and expect a questionnaire at reception. Visitors usually pay in full and claim later,
  and some clinics take only cash. In an emergency dial 119.
sections:
  Reception:
    first-visit:
      speakerRole: staff
      target: こちらは初めてですか？
      pronunciation: kochira wa hajimete desu ka
      english: Is this your first visit here?
      responses:
        - target: はい、初めてです。
          pronunciation: hai, hajimete desu
          meaning: Yes, it’s my first.
        - target: 前にも来たことがあります。
          pronunciation: mae ni mo kita koto ga arimasu
          meaning: I’ve been before.
    questionnaire:
      speakerRole: staff
      target: 問診票にご記入ください。
      pronunciation: monshinhyō ni gokinyū kudasai
      english: Please fill in this questionnaire.
      responses:
        - target: 英語のものはありますか？
          pronunciation: eigo no mono wa arimasu ka
          meaning: Is there one in English?
        - target: 書くのを手伝ってもらえますか？
          pronunciation: kaku no o tetsudatte moraemasu ka
          meaning: Could you help me fill it in?
    book-doctor-appointment:
      intent: book_doctor_appointment
      target: できるだけ早い時間で、診察の予約をしたいです。
      pronunciation: dekiru dake hayai jikan de, shinsatsu no yoyaku o shitai desu
      english: I’d like an appointment as soon as possible.
      responses:
        - target: 午後三時なら空いています。
          pronunciation: gogo sanji nara aite imasu
          audioText: 午後さんじならあいています。
          meaning: Three in the afternoon is free.
        - target: 予約は要りません。順番にお呼びします。
          pronunciation: yoyaku wa irimasen. junban ni oyobi shimasu
          meaning: You don’t need an appointment. We’ll call you in turn.
    ask-english-speaking-doctor:
      intent: ask_english_speaking_doctor
      target: 英語を話せる先生はいますか？
      pronunciation: eigo o hanaseru sensei wa imasu ka
      english: Is there a doctor who speaks English?
      responses:
        - target: はい、おります。
          pronunciation: hai, orimasu
          meaning: Yes, there is.
        - target: いませんが、電話通訳を使えます。
          pronunciation: imasen ga, denwa tsūyaku o tsukaemasu
          meaning: No, but we can use a phone interpreter.
    ask-female-doctor:
      intent: ask_female_doctor
      target: 女性の先生に診てもらえますか？
      pronunciation: josei no sensei ni mite moraemasu ka
      english: Could I see a female doctor?
      responses:
        - target: はい、少しお待ちいただければ。
          pronunciation: hai, sukoshi omachi itadakereba
          meaning: Yes, if you can wait a little.
        - target: 本日は男性医師のみですが、女性の看護師が付き添います。
          pronunciation: honjitsu wa dansei ishi nomi desu ga, josei no kangoshi ga tsukisoimasu
          meaning: Only a male doctor today, but a female nurse will be with you.
    ask-doctor-visit:
      intent: ask_doctor_visit
      target: ホテルまで往診してもらえますか？
      pronunciation: hoteru made ōshin shite moraemasu ka
      english: Can a doctor come to my hotel?
      responses:
        - target: ホテルはどちらですか？
          pronunciation: hoteru wa dochira desu ka
          meaning: Where is your hotel?
          answers:
            - target: '{address}です。'
              pronunciation: '{address} desu'
              english: At {address}.
              slots: {address: address}
            - target: 地図でお見せします。
              pronunciation: chizu de omise shimasu
              english: I’ll show you on the map.
        - target: 往診はしておりません。
          pronunciation: ōshin wa shite orimasen
          meaning: We don’t make house calls.
    state-urgent-case:
      intent: state_urgent_case
      target: 緊急です。
      pronunciation: kinkyū desu
      english: It’s urgent.
      responses:
        - target: すぐ看護師を呼びます。
          pronunciation: sugu kangoshi o yobimasu
          meaning: I’ll call a nurse at once.
        - target: ここでは対応できないので、救急車を呼びます。
          pronunciation: koko de wa taiō dekinai node, kyūkyūsha o yobimasu
          meaning: We can’t treat it here, so I’ll call an ambulance.
    present-health-insurance:
      intent: present_health_insurance
      target: これが私の医療保険の情報です。
      pronunciation: kore ga watashi no iryō hoken no jōhō desu
      english: Here are my health insurance details.
      responses:
        - target: いったん全額をお支払いください。
          pronunciation: ittan zengaku o oshiharai kudasai
          meaning: Please pay in full for now.
        - target: 保険会社に確認します。
          pronunciation: hoken gaisha ni kakunin shimasu
          audioText: 保険がいしゃに確認します。
          meaning: We’ll check with your insurer.
    ask-consultation-cost:
      intent: ask_consultation_cost
      target: 診察料はいくらですか？
      pronunciation: shinsatsuryō wa ikura desu ka
      english: How much is the consultation?
      responses:
        - target: 一万円前後です。検査や薬は別です。
          pronunciation: ichiman en zengo desu. kensa ya kusuri wa betsu desu
          audioText: いちまんえん前後です。検査や薬は別です。
          meaning: Around ten thousand yen. Tests and medicine are extra.
        - target: 診察のあとでないと分かりません。
          pronunciation: shinsatsu no ato de nai to wakarimasen
          meaning: We won’t know until after the consultation.
  Symptoms:
    what-is-wrong:
      speakerRole: staff
      target: 今日はどうされましたか？
      pronunciation: kyō wa dō saremashita ka
      audioText: きょうはどうされましたか？
      english: What brings you here today?
      responses:
        - target: '{symptom}があります。'
          pronunciation: '{symptom} ga arimasu'
          meaning: I have {symptom}.
          slots: {symptom: symptom=fever}
        - target: '{body_part}が痛いです。'
          pronunciation: '{body_part} ga itai desu'
          meaning: My {body_part} hurts.
          slots: {body_part: body_part}
        - target: けがをしました。
          pronunciation: kega o shimashita
          meaning: I’ve hurt myself.
    report-unwell:
      intent: report_unwell
      target: 具合が悪いです。
      pronunciation: guai ga warui desu
      english: I feel unwell.
      responses:
        - target: どんな症状ですか？
          pronunciation: donna shōjō desu ka
          meaning: What are your symptoms?
          answers:
            - target: '{symptom}があります。'
              pronunciation: '{symptom} ga arimasu'
              english: I have {symptom}.
              slots: {symptom: symptom=nausea}
            - target: 体がだるいです。
              pronunciation: karada ga darui desu
              english: I feel weak and tired.
        - target: こちらで横になってください。
          pronunciation: kochira de yoko ni natte kudasai
          meaning: Please lie down here.
    report-pain-here:
      intent: report_pain_here
      target: ここが痛いです。
      pronunciation: koko ga itai desu
      english: It hurts here.
      responses:
        - target: 押すと痛みますか？
          pronunciation: osu to itamimasu ka
          meaning: Does it hurt when I press?
          answers:
            - target: はい、とても痛いです。
              pronunciation: hai, totemo itai desu
              english: Yes, a lot.
            - target: 少し痛いです。
              pronunciation: sukoshi itai desu
              english: A little.
            - target: 押しても変わりません。
              pronunciation: oshite mo kawarimasen
              english: Pressing makes no difference.
        - target: 少し触りますね。
          pronunciation: sukoshi sawarimasu ne
          meaning: I’m just going to feel the area.
    report-body-part-pain:
      intent: report_body_part_pain
      target: '{body_part}が痛いです。'
      pronunciation: '{body_part} ga itai desu'
      english: My {body_part} hurts.
      slots: {body_part: body_part}
      responses:
        - target: どんな痛みですか？
          pronunciation: donna itami desu ka
          meaning: What kind of pain is it?
          answers:
            - target: 鋭い痛みです。
              pronunciation: surudoi itami desu
              english: It’s a sharp pain.
            - target: 鈍い痛みです。
              pronunciation: nibui itami desu
              english: It’s a dull ache.
            - target: ずきずきします。
              pronunciation: zukizuki shimasu
              english: It throbs.
        - target: 診察しましょう。
          pronunciation: shinsatsu shimashō
          meaning: Let me examine you.
    report-symptom:
      intent: report_symptom
      target: '{symptom}があります。'
      pronunciation: '{symptom} ga arimasu'
      english: I have {symptom}.
      slots: {symptom: symptom=fever}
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
        - target: まず体温と血圧を測ります。
          pronunciation: mazu taion to ketsuatsu o hakarimasu
          meaning: We’ll take your temperature and blood pressure first.
    state-symptom-duration:
      intent: state_symptom_duration
      target: '{duration}続いています。'
      pronunciation: '{duration} tsuzuite imasu'
      english: I’ve had it for {duration}.
      slots: {duration: duration=two_days}
      responses:
        - target: 悪くなっていますか？
          pronunciation: waruku natte imasu ka
          meaning: Is it getting worse?
          answers:
            - target: 悪くなっています。
              pronunciation: waruku natte imasu
              english: It’s getting worse.
            - target: 変わりません。
              pronunciation: kawarimasen
              english: It’s the same.
            - target: 少しよくなりました。
              pronunciation: sukoshi yoku narimashita
              english: It’s a little better.
        - target: 検査をしましょう。
          pronunciation: kensa o shimashō
          meaning: Let’s do some tests.
    report-vomiting:
      intent: report_vomiting
      target: 何度も吐いています。
      pronunciation: nando mo haite imasu
      audioText: なんども吐いています。
      english: I keep vomiting.
      responses:
        - target: 水分は取れていますか？
          pronunciation: suibun wa torete imasu ka
          meaning: Can you keep fluids down?
          answers:
            - target: 少しなら飲めます。
              pronunciation: sukoshi nara nomemasu
              english: I can drink a little.
            - target: 水も吐いてしまいます。
              pronunciation: mizu mo haite shimaimasu
              english: I bring up even water.
        - target: 点滴をしましょう。
          pronunciation: tenteki o shimashō
          meaning: We’ll put you on a drip.
    report-dizziness:
      intent: report_dizziness
      target: めまいがします。
      pronunciation: memai ga shimasu
      english: I feel dizzy.
      responses:
        - target: しびれや、話しにくさはありますか？
          pronunciation: shibire ya, hanashinikusa wa arimasu ka
          meaning: Do you have numbness or trouble speaking?
          answers:
            - target: はい、あります。
              pronunciation: hai, arimasu
              english: Yes, I do.
            - target: いいえ、ありません。
              pronunciation: iie, arimasen
              english: No, I don’t.
        - target: 立たずに、座っていてください。
          pronunciation: tatazu ni, suwatte ite kudasai
          meaning: Stay seated, and don’t stand up.
    report-heatstroke:
      intent: report_heatstroke
      target: 熱中症だと思います。
      pronunciation: netchūshō da to omoimasu
      english: I think it’s heatstroke.
      responses:
        - target: すぐ体を冷やします。
          pronunciation: sugu karada o hiyashimasu
          meaning: We’ll start cooling at once.
        - target: 自分で水を飲めますか？
          pronunciation: jibun de mizu o nomemasu ka
          meaning: Can you drink water by yourself?
          answers:
            - target: はい、飲めます。
              pronunciation: hai, nomemasu
              english: Yes, I can.
            - target: 飲めません。
              pronunciation: nomemasen
              english: No, I can’t.
    report-baby-not-drinking:
      intent: report_baby_not_drinking
      target: 赤ちゃんの具合が悪く、何も飲みません。
      pronunciation: akachan no guai ga waruku, nani mo nomimasen
      audioText: 赤ちゃんの具合が悪く、なにも飲みません。
      english: My baby is ill and won’t drink.
      responses:
        - target: おしっこは出ていますか？
          pronunciation: oshikko wa dete imasu ka
          meaning: Is the baby passing urine?
          answers:
            - target: いつもどおり出ています。
              pronunciation: itsumo dōri dete imasu
              english: Yes, as usual.
            - target: いつもより少ないです。
              pronunciation: itsumo yori sukunai desu
              english: Less than usual.
            - target: 出ていません。
              pronunciation: dete imasen
              english: No, none.
        - target: すぐ診ましょう。
          pronunciation: sugu mimashō
          meaning: I’ll see the baby right away.
    report-panic-attack:
      intent: report_panic_attack
      target: パニック発作を起こしています。
      pronunciation: panikku hossa o okoshite imasu
      english: I’m having a panic attack.
      responses:
        - target: そばにいます。ゆっくり息を吐いてください。
          pronunciation: soba ni imasu. yukkuri iki o haite kudasai
          meaning: I’m with you. Breathe out slowly.
        - target: 前にも同じことがありましたか？
          pronunciation: mae ni mo onaji koto ga arimashita ka
          meaning: Has this happened before?
          answers:
            - target: はい、あります。
              pronunciation: hai, arimasu
              english: Yes, it has.
            - target: 初めてです。
              pronunciation: hajimete desu
              english: It’s the first time.
  Injuries:
    report-possible-fracture:
      intent: report_possible_fracture
      target: 骨が折れていると思います。
      pronunciation: hone ga orete iru to omoimasu
      english: I think a bone is broken.
      responses:
        - target: レントゲンを撮りましょう。
          pronunciation: rentogen o torimashō
          meaning: Let’s take an X-ray.
        - target: 固定して、整形外科を紹介します。
          pronunciation: kotei shite, seikei geka o shōkai shimasu
          meaning: I’ll splint it and refer you to orthopaedics.
    report-twisted-ankle:
      intent: report_twisted_ankle
      target: 足首をひねりました。
      pronunciation: ashikubi o hinerimashita
      english: I’ve twisted my ankle.
      responses:
        - target: 歩けますか？
          pronunciation: arukemasu ka
          meaning: Can you walk?
          answers:
            - target: 少しなら歩けます。
              pronunciation: sukoshi nara arukemasu
              english: I can walk a little.
            - target: 歩けません。
              pronunciation: arukemasen
              english: I can’t walk.
        - target: 捻挫です。冷やして安静にしてください。
          pronunciation: nenza desu. hiyashite ansei ni shite kudasai
          meaning: It’s a sprain. Cool it and rest it.
    report-head-injury:
      intent: report_head_injury
      target: 頭を打ちました。
      pronunciation: atama o uchimashita
      english: I hit my head.
      responses:
        - target: 意識を失いましたか？
          pronunciation: ishiki o ushinaimashita ka
          meaning: Did you lose consciousness?
          answers:
            - target: 覚えていません。
              pronunciation: oboete imasen
              english: I don’t remember.
            - target: はい、意識を失いました。
              pronunciation: hai, ishiki o ushinaimashita
              english: Yes, I did.
            - target: 意識はずっとありました。
              pronunciation: ishiki wa zutto arimashita
              english: I was conscious throughout.
        - target: CTを撮りましょう。
          pronunciation: shītī o torimashō
          meaning: Let’s do a CT scan.
    report-cut:
      intent: report_cut
      target: 切り傷ができました。
      pronunciation: kirikizu ga dekimashita
      english: I’ve cut myself.
      responses:
        - target: 縫う必要があります。
          pronunciation: nuu hitsuyō ga arimasu
          meaning: It needs stitches.
        - target: 破傷風の予防接種はいつ受けましたか？
          pronunciation: hashōfū no yobō sesshu wa itsu ukemashita ka
          meaning: When was your last tetanus jab?
          answers:
            - target: 覚えていません。
              pronunciation: oboete imasen
              english: I don’t remember.
            - target: 五年以内です。
              pronunciation: gonen inai desu
              audioText: ごねん以内です。
              english: Within five years.
            - target: 五年以上前です。
              pronunciation: gonen ijō mae desu
              audioText: ごねん以上前です。
              english: Over five years ago.
    report-burn:
      intent: report_burn
      target: やけどをしました。
      pronunciation: yakedo o shimashita
      english: I’ve burnt myself.
      responses:
        - target: まず流水で冷やしましょう。
          pronunciation: mazu ryūsui de hiyashimashō
          meaning: Let’s cool it under running water first.
        - target: 水ぶくれはつぶさないでください。
          pronunciation: mizubukure wa tsubusanaide kudasai
          audioText: みずぶくれはつぶさないでください。
          meaning: Don’t burst the blisters.
    report-dog-bite:
      intent: report_dog_bite
      target: 犬にかまれました。
      pronunciation: inu ni kamaremashita
      english: I’ve been bitten by a dog.
      responses:
        - target: かまれたのは日本国内ですか？
          pronunciation: kamareta no wa nihon kokunai desu ka
          audioText: かまれたのはにほん国内ですか？
          meaning: Were you bitten in Japan?
          answers:
            - target: はい、日本国内です。
              pronunciation: hai, nihon kokunai desu
              audioText: はい、にほん国内です。
              english: Yes, in Japan.
            - target: いいえ、海外でかまれました。
              pronunciation: iie, kaigai de kamaremashita
              english: No, I was bitten abroad.
        - target: 傷をよく洗います。
          pronunciation: kizu o yoku araimasu
          meaning: We’ll wash the wound thoroughly.
    report-tick-bite:
      intent: report_tick_bite
      target: マダニにかまれました。
      pronunciation: madani ni kamaremashita
      english: I’ve been bitten by a tick.
      responses:
        - target: 引っ張らないでください。こちらで取ります。
          pronunciation: hipparanaide kudasai. kochira de torimasu
          meaning: Don’t pull it. We’ll remove it.
        - target: 数週間以内に熱が出たら、すぐ受診してください。
          pronunciation: sūshūkan inai ni netsu ga detara, sugu jushin shite kudasai
          meaning: If you get a fever in the next few weeks, see a doctor at once.
  Your history:
    could-be-pregnant:
      speakerRole: staff
      target: 妊娠の可能性はありますか？
      pronunciation: ninshin no kanōsei wa arimasu ka
      english: Could you be pregnant?
      responses:
        - target: 妊娠しています。
          pronunciation: ninshin shite imasu
          meaning: I am pregnant.
        - target: 可能性はあります。
          pronunciation: kanōsei wa arimasu
          meaning: It’s possible.
        - target: 可能性はありません。
          pronunciation: kanōsei wa arimasen
          meaning: It isn’t possible.
    state-condition:
      intent: state_condition
      target: '{condition}があります。'
      pronunciation: '{condition} ga arimasu'
      english: I have {condition}.
      slots: {condition: condition}
      responses:
        - target: そのための薬は使っていますか？
          pronunciation: sono tame no kusuri wa tsukatte imasu ka
          meaning: Do you take anything for it?
          answers:
            - target: '{own_medicine}を使っています。'
              pronunciation: '{own_medicine} o tsukatte imasu'
              english: I take {own_medicine}.
              slots: {own_medicine: own_medicine}
            - target: 薬は使っていません。
              pronunciation: kusuri wa tsukatte imasen
              english: I take no medicine.
        - target: カルテに書いておきます。
          pronunciation: karute ni kaite okimasu
          meaning: I’ll put it in your notes.
    state-pregnancy:
      intent: state_pregnancy
      target: 妊娠{weeks}です。
      pronunciation: ninshin {weeks} desu
      english: I’m {weeks} pregnant.
      slots: {weeks: weeks}
      responses:
        - target: 出血やおなかの痛みはありますか？
          pronunciation: shukketsu ya onaka no itami wa arimasu ka
          meaning: Do you have bleeding or abdominal pain?
          answers:
            - target: はい、あります。
              pronunciation: hai, arimasu
              english: Yes, I do.
            - target: いいえ、ありません。
              pronunciation: iie, arimasen
              english: No, I don’t.
        - target: 産婦人科にも相談します。
          pronunciation: sanfujinka ni mo sōdan shimasu
          meaning: I’ll consult obstetrics too.
    state-regular-medicine:
      intent: state_regular_medicine
      target: 毎日{own_medicine}を使っています。
      pronunciation: mainichi {own_medicine} o tsukatte imasu
      english: I take {own_medicine} every day.
      slots: {own_medicine: own_medicine=metformin}
      responses:
        - target: お薬はお持ちですか？
          pronunciation: okusuri wa omochi desu ka
          meaning: Do you have it with you?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 今は持っていません。
              pronunciation: ima wa motte imasen
              english: I don’t have it with me.
        - target: 飲み合わせを確認します。
          pronunciation: nomiawase o kakunin shimasu
          meaning: I’ll check for interactions.
    state-medicine-allergy:
      intent: state_medicine_allergy
      target: '{medicine}のアレルギーがあります。'
      pronunciation: '{medicine} no arerugī ga arimasu'
      english: I’m allergic to {medicine}.
      slots: {medicine: medicine=penicillin}
      responses:
        - target: どんな症状が出ましたか？
          pronunciation: donna shōjō ga demashita ka
          meaning: What reaction did you have?
          answers:
            - target: 発疹が出ました。
              pronunciation: hosshin ga demashita
              audioText: ほっしんが出ました。
              english: I got a rash.
            - target: 息が苦しくなりました。
              pronunciation: iki ga kurushiku narimashita
              english: I had trouble breathing.
            - target: アナフィラキシーを起こしました。
              pronunciation: anafirakishī o okoshimashita
              english: I had anaphylaxis.
        - target: 分かりました。それは使いません。
          pronunciation: wakarimashita. sore wa tsukaimasen
          meaning: Understood. We won’t use that.
    state-no-allergies:
      intent: state_no_allergies
      target: 知っている限り、アレルギーはありません。
      pronunciation: shitte iru kagiri, arerugī wa arimasen
      english: I have no allergies that I know of.
      responses:
        - target: 分かりました。
          pronunciation: wakarimashita
          meaning: Understood.
        - target: 異変を感じたら、すぐ教えてください。
          pronunciation: ihen o kanjitara, sugu oshiete kudasai
          meaning: Tell us at once if anything feels wrong.
  Treatment:
    deep-breath:
      speakerRole: staff
      target: 大きく息を吸って、止めてください。
      pronunciation: ōkiku iki o sutte, tomete kudasai
      audioText: 大きく息を吸って、とめてください。
      english: Take a deep breath and hold it.
      responses:
        - target: 息を吸うと痛いです。
          pronunciation: iki o suu to itai desu
          meaning: It hurts when I breathe in.
        - target: こうですか？
          pronunciation: kō desu ka
          meaning: Like this?
    ask-condition-serious:
      intent: ask_condition_serious
      target: 深刻な状態ですか？
      pronunciation: shinkoku na jōtai desu ka
      english: Is it serious?
      responses:
        - target: 心配は要りません。
          pronunciation: shinpai wa irimasen
          meaning: There’s no need to worry.
        - target: 詳しい検査が必要です。
          pronunciation: kuwashii kensa ga hitsuyō desu
          meaning: You need further tests.
        - target: はい、すぐに治療が必要です。
          pronunciation: hai, sugu ni chiryō ga hitsuyō desu
          meaning: Yes, you need treatment right away.
    ask-contagious:
      intent: ask_contagious
      target: 人にうつりますか？
      pronunciation: hito ni utsurimasu ka
      english: Is it contagious?
      responses:
        - target: はい、外出は控えてください。
          pronunciation: hai, gaishutsu wa hikaete kudasai
          meaning: Yes, so please avoid going out.
        - target: うつる心配はありません。
          pronunciation: utsuru shinpai wa arimasen
          meaning: There’s no risk of passing it on.
    ask-hospital-needed:
      intent: ask_hospital_needed
      target: 大きな病院に行く必要はありますか？
      pronunciation: ōkina byōin ni iku hitsuyō wa arimasu ka
      english: Do I need to go to a big hospital?
      responses:
        - target: はい、紹介状を書きます。
          pronunciation: hai, shōkaijō o kakimasu
          meaning: Yes, I’ll write a referral.
        - target: 今は必要ありません。悪化したら行ってください。
          pronunciation: ima wa hitsuyō arimasen. akka shitara itte kudasai
          audioText: 今は必要ありません。悪化したらいってください。
          meaning: Not now. Go if it gets worse.
    ask-fit-to-fly:
      intent: ask_fit_to_fly
      target: 飛行機に乗っても大丈夫ですか？
      pronunciation: hikōki ni notte mo daijōbu desu ka
      english: Is it safe for me to fly?
      responses:
        - target: 乗っても問題ありません。
          pronunciation: notte mo mondai arimasen
          meaning: It’s fine to fly.
        - target: 今は乗らないでください。
          pronunciation: ima wa noranaide kudasai
          meaning: Don’t fly for now.
        - target: ご出発はいつですか？
          pronunciation: goshuppatsu wa itsu desu ka
          meaning: When do you leave?
          answers:
            - target: '{day}です。'
              pronunciation: '{day} desu'
              english: '{day}.'
              slots: {day: day}
            - target: 一週間以上先です。
              pronunciation: isshūkan ijō saki desu
              audioText: いっしゅうかん以上先です。
              english: In over a week.
    ask-new-prescription:
      intent: ask_new_prescription
      target: '{own_medicine}の処方箋を書いてもらえますか？'
      pronunciation: '{own_medicine} no shohōsen o kaite moraemasu ka'
      english: Could you write me a prescription for {own_medicine}?
      slots: {own_medicine: own_medicine}
      responses:
        - target: はい、四日以内に薬局へお持ちください。
          pronunciation: hai, yokka inai ni yakkyoku e omochi kudasai
          audioText: はい、よっか以内にやっきょくへお持ちください。
          meaning: Yes. Take it to a pharmacy within four days.
        - target: 当院では処方できません。
          pronunciation: tōin de wa shohō dekimasen
          meaning: We can’t prescribe that here.
    ask-contact-family:
      intent: ask_contact_family
      target: 家族に電話してください。
      pronunciation: kazoku ni denwa shite kudasai
      english: Please call my family.
      responses:
        - target: 電話番号は分かりますか？
          pronunciation: denwa bangō wa wakarimasu ka
          meaning: Do you know the number?
          answers:
            - target: はい、この番号です。
              pronunciation: hai, kono bangō desu
              english: Yes, it’s this number.
            - target: 私の携帯に入っています。
              pronunciation: watashi no keitai ni haitte imasu
              english: It’s in my phone.
        - target: すぐご連絡します。
          pronunciation: sugu gorenraku shimasu
          meaning: We’ll contact them now.
    ask-insurance-papers:
      intent: ask_insurance_papers
      target: 保険の請求用に、診断書と領収書が必要です。
      pronunciation: hoken no seikyūyō ni, shindansho to ryōshūsho ga hitsuyō desu
      english: I need a report and a receipt for my insurance.
      responses:
        - target: 診断書は別料金ですが、よろしいですか？
          pronunciation: shindansho wa betsuryōkin desu ga, yoroshii desu ka
          meaning: The report costs extra. Is that all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 領収書だけお願いします。
              pronunciation: ryōshūsho dake onegai shimasu
              english: Just the receipt, please.
        - target: 英文の診断書は数日かかります。
          pronunciation: eibun no shindansho wa sūjitsu kakarimasu
          audioText: 英文の診断書はすうじつかかります。
          meaning: A report in English takes a few days.
  Dentist:
    need-dentist:
      intent: need_dentist
      target: 歯がひどく痛むので、歯医者にかかりたいです。
      pronunciation: ha ga hidoku itamu node, haisha ni kakaritai desu
      english: I need a dentist. I have bad toothache.
      responses:
        - target: 急患として診ますので、お待ちください。
          pronunciation: kyūkan to shite mimasu node, omachi kudasai
          meaning: We’ll see you as an emergency, so please wait.
        - target: 今日診てもらえる歯科を探します。
          pronunciation: kyō mite moraeru shika o sagashimasu
          audioText: きょう診てもらえる歯科を探します。
          meaning: I’ll find a dentist who can see you today.
    report-broken-tooth:
      intent: report_broken_tooth
      target: 歯が欠けました。
      pronunciation: ha ga kakemashita
      english: I’ve broken a tooth.
      responses:
        - target: 応急処置をしますね。
          pronunciation: ōkyū shochi o shimasu ne
          meaning: I’ll give it temporary treatment.
        - target: かけらはお持ちですか？
          pronunciation: kakera wa omochi desu ka
          meaning: Do you have the piece?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: なくしました。
              pronunciation: nakushimashita
              english: I’ve lost it.
    report-lost-filling:
      intent: report_lost_filling
      target: 歯の詰め物が取れました。
      pronunciation: ha no tsumemono ga toremashita
      audioText: 歯のつめものが取れました。
      english: A filling has come out.
      responses:
        - target: 仮の詰め物をします。
          pronunciation: kari no tsumemono o shimasu
          audioText: 仮のつめものをします。
          meaning: I’ll put in a temporary filling.
        - target: 冷たいものはしみますか？
          pronunciation: tsumetai mono wa shimimasu ka
          meaning: Is it sensitive to cold?
          answers:
            - target: はい、しみます。
              pronunciation: hai, shimimasu
              english: Yes, it is.
            - target: しみません。
              pronunciation: shimimasen
              english: No, it isn’t.
    ask-anaesthetic:
      target: 麻酔をしてもらえますか？
      pronunciation: masui o shite moraemasu ka
      english: Could I have an anaesthetic?
      responses:
        - target: はい、少しちくっとします。
          pronunciation: hai, sukoshi chikutto shimasu
          meaning: Yes, you’ll feel a small prick.
        - target: 麻酔で具合が悪くなったことはありますか？
          pronunciation: masui de guai ga waruku natta koto wa arimasu ka
          meaning: Have you ever reacted badly to one?
          answers:
            - target: はい、あります。
              pronunciation: hai, arimasu
              english: Yes, I have.
            - target: 一度もありません。
              pronunciation: ichido mo arimasen
              audioText: いちどもありません。
              english: No, never.
  In hospital:
    ask-accompany-patient:
      intent: ask_accompany_patient
      target: 付き添ってもいいですか？
      pronunciation: tsukisotte mo ii desu ka
      english: Can I come with the patient?
      responses:
        - target: はい、一緒に来てください。
          pronunciation: hai, issho ni kite kudasai
          meaning: Yes, come with us.
        - target: ここでお待ちください。
          pronunciation: koko de omachi kudasai
          meaning: Please wait here.
    ask-find-patient:
      intent: ask_find_patient
      target: こちらに運ばれた家族を探しています。
      pronunciation: kochira ni hakobareta kazoku o sagashite imasu
      english: I’m looking for a relative who was brought here.
      responses:
        - target: お名前と生年月日を書いてください。
          pronunciation: onamae to seinengappi o kaite kudasai
          audioText: お名前とせいねんがっぴを書いてください。
          meaning: Please write down their name and date of birth.
        - target: 確認しますので、少々お待ちください。
          pronunciation: kakunin shimasu node, shōshō omachi kudasai
          meaning: One moment, I’ll check.
    ask-discharge-time:
      intent: ask_discharge_time
      target: いつ退院できますか？
      pronunciation: itsu taiin dekimasu ka
      english: When can I leave the hospital?
      responses:
        - target: 明日には退院できます。
          pronunciation: ashita ni wa taiin dekimasu
          audioText: あしたには退院できます。
          meaning: You can leave tomorrow.
        - target: 検査の結果次第です。
          pronunciation: kensa no kekka shidai desu
          meaning: It depends on the test results.
  Pets:
    need-vet:
      intent: need_vet
      target: ペットの具合が悪いです。動物病院はどこですか？
      pronunciation: petto no guai ga warui desu. dōbutsu byōin wa doko desu ka
      english: My pet is ill. Where can I find a vet?
      responses:
        - target: この近くに一軒あります。
          pronunciation: kono chikaku ni ikken arimasu
          meaning: There’s one near here.
        - target: 調べてみますね。
          pronunciation: shirabete mimasu ne
          meaning: I’ll look one up.
