note: >-
  Cash machines at post offices and 7-Eleven shops take most foreign cards, while many bank machines do not. Bank counters usually close in
  mid-afternoon and at weekends; take a numbered ticket and bring your passport. The post office sign is a red 〒, and a parcel going abroad
  needs a customs label prepared online.
sections:
  Cash and cards:
    take-a-number:
      speakerRole: staff
      target: 番号札を取ってお待ちください。
      pronunciation: bangōfuda o totte omachi kudasai
      audioText: ばんごうふだを取ってお待ちください。
      english: Please take a number and wait.
      responses:
        - target: はい、分かりました。
          pronunciation: hai, wakarimashita
          meaning: Yes, all right.
        - target: どのくらい待ちますか？
          pronunciation: dono kurai machimasu ka
          meaning: How long is the wait?
    your-business:
      speakerRole: staff
      target: 本日はどのようなご用件ですか？
      pronunciation: honjitsu wa dono yō na goyōken desu ka
      english: What can we do for you today?
      responses:
        - target: '{currency}を円に替えたいです。'
          pronunciation: '{currency} o en ni kaetai desu'
          meaning: I’d like to change {currency} into yen.
          slots: {currency: currency}
        - target: カードのことで困っています。
          pronunciation: kādo no koto de komatte imasu
          meaning: I have a problem with my card.
        - target: これを送りたいです。
          pronunciation: kore o okuritai desu
          meaning: I’d like to send this.
    ask-cash-machine:
      intent: ask_cash_machine
      target: 一番近いATMはどこですか？
      pronunciation: ichiban chikai ētīemu wa doko desu ka
      audioText: いちばん近いATMはどこですか？
      english: Where’s the nearest cash machine?
      responses:
        - target: 角のコンビニにあります。
          pronunciation: kado no konbini ni arimasu
          audioText: かどのコンビニにあります。
          meaning: In the convenience store on the corner.
        - target: 海外のカードなら、郵便局がいいですよ。
          pronunciation: kaigai no kādo nara, yūbinkyoku ga ii desu yo
          meaning: For a foreign card, try the post office.
    withdraw-cash:
      intent: withdraw_cash
      target: 現金を引き出したいです。
      pronunciation: genkin o hikidashitai desu
      english: I’d like to withdraw some cash.
      responses:
        - target: あちらのATMをご利用ください。
          pronunciation: achira no ētīemu o goriyō kudasai
          meaning: Please use the cash machine over there.
        - target: 海外のカードは、当行では使えません。
          pronunciation: kaigai no kādo wa, tōkō de wa tsukaemasen
          meaning: Foreign cards don’t work at this bank.
    ask-bank-fee:
      intent: ask_bank_fee
      target: 手数料はかかりますか？
      pronunciation: tesūryō wa kakarimasu ka
      english: Is there a fee?
      responses:
        - target: 二百二十円かかります。
          pronunciation: nihyakunijū en kakarimasu
          audioText: にひゃくにじゅうえんかかります。
          meaning: It’s 220 yen.
        - target: 手数料は無料です。
          pronunciation: tesūryō wa muryō desu
          meaning: There’s no fee.
    report-card-retained:
      intent: report_card_retained
      target: ATMからカードが戻ってきません。
      pronunciation: ētīemu kara kādo ga modotte kimasen
      english: The cash machine has kept my card.
      responses:
        - target: 備え付けの電話で係員と話してください。
          pronunciation: sonaetsuke no denwa de kakariin to hanashite kudasai
          meaning: Speak to staff on the phone beside it.
        - target: 本人確認の書類はお持ちですか？
          pronunciation: honnin kakunin no shorui wa omochi desu ka
          meaning: Do you have some ID?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 今は持っていません。
              pronunciation: ima wa motte imasen
              english: I don’t have it with me.
    report-no-cash-dispensed:
      intent: report_no_cash_dispensed
      target: ATMからお金が出てきませんでした。
      pronunciation: ētīemu kara okane ga dete kimasen deshita
      audioText: ATMからおかねが出てきませんでした。
      english: The cash machine didn’t give me my money.
      responses:
        - target: 明細票はございますか？
          pronunciation: meisaihyō wa gozaimasu ka
          meaning: Do you have the slip?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 明細票も出ませんでした。
              pronunciation: meisaihyō mo demasen deshita
              english: No slip came out either.
        - target: カードの発行会社にもご連絡ください。
          pronunciation: kādo no hakkō gaisha ni mo gorenraku kudasai
          audioText: カードの発行がいしゃにもご連絡ください。
          meaning: Please contact your card issuer too.
    report-card-declined:
      intent: report_card_declined
      target: カードが使えません。
      pronunciation: kādo ga tsukaemasen
      english: My card isn’t working.
      responses:
        - target: 金額を下げて試してください。
          pronunciation: kingaku o sagete tameshite kudasai
          meaning: Try a smaller amount.
        - target: ほかのカードはお持ちですか？
          pronunciation: hoka no kādo wa omochi desu ka
          meaning: Do you have another card?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: いいえ、ありません。
              pronunciation: iie, arimasen
              english: No, I don’t.
    block-bank-card:
      intent: block_bank_card
      target: カードの利用を止めたいです。
      pronunciation: kādo no riyō o tometai desu
      audioText: カードの利用をとめたいです。
      english: I need to block my card.
      responses:
        - target: 発行した銀行に、すぐお電話ください。
          pronunciation: hakkō shita ginkō ni, sugu odenwa kudasai
          meaning: Ring the bank that issued it right away.
        - target: 緊急の連絡先を一緒に調べましょう。
          pronunciation: kinkyū no renrakusaki o issho ni shirabemashō
          meaning: Let’s look up the emergency number together.
  Exchange:
    exchange-money:
      intent: exchange_money
      target: '{currency}を円に両替してください。'
      pronunciation: '{currency} o en ni ryōgae shite kudasai'
      english: I’d like to change some {currency} into yen.
      slots: {currency: currency}
      responses:
        - target: パスポートとこちらの用紙をお願いします。
          pronunciation: pasupōto to kochira no yōshi o onegai shimasu
          meaning: I’ll need your passport and this form.
        - target: こちらでは外貨を扱っておりません。
          pronunciation: kochira de wa gaika o atsukatte orimasen
          meaning: We don’t handle foreign currency here.
    ask-exchange-rate:
      intent: ask_exchange_rate
      target: 今日の為替レートはいくらですか？
      pronunciation: kyō no kawase rēto wa ikura desu ka
      audioText: きょうの為替レートはいくらですか？
      english: What’s the exchange rate today?
      responses:
        - target: こちらの画面に出ております。
          pronunciation: kochira no gamen ni dete orimasu
          meaning: It’s on this screen.
        - target: 計算して、受け取り額をお見せします。
          pronunciation: keisan shite, uketorigaku o omise shimasu
          meaning: I’ll work it out and show you what you’d get.
    ask-smaller-notes:
      intent: ask_smaller_notes
      target: これを千円札に崩してもらえますか？
      pronunciation: kore o sen en satsu ni kuzushite moraemasu ka
      audioText: これをせんえん札に崩してもらえますか？
      english: Could you change this into thousand-yen notes?
      responses:
        - target: はい、お確かめください。
          pronunciation: hai, otashikame kudasai
          meaning: Yes. Please check it.
        - target: 両替機をお使いください。
          pronunciation: ryōgaeki o otsukai kudasai
          meaning: Please use the change machine.
    collect-money-transfer:
      intent: collect_money_transfer
      target: 海外からの送金を受け取りに来ました。
      pronunciation: kaigai kara no sōkin o uketori ni kimashita
      english: I’m here to collect a money transfer from abroad.
      responses:
        - target: 送金番号はお持ちですか？
          pronunciation: sōkin bangō wa omochi desu ka
          meaning: Do you have the transfer number?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 今は持っていません。
              pronunciation: ima wa motte imasen
              english: I don’t have it with me.
        - target: この窓口では扱っておりません。
          pronunciation: kono madoguchi de wa atsukatte orimasen
          meaning: We don’t handle that at this counter.
  Post:
    what-is-inside:
      speakerRole: staff
      target: 中身は何ですか？
      pronunciation: nakami wa nan desu ka
      audioText: 中身はなんですか？
      english: What’s inside?
      responses:
        - target: 衣類です。
          pronunciation: irui desu
          meaning: Clothes.
        - target: お菓子とお土産です。
          pronunciation: okashi to omiyage desu
          meaning: Sweets and souvenirs.
        - target: 書類だけです。
          pronunciation: shorui dake desu
          meaning: Only documents.
    any-batteries:
      speakerRole: staff
      target: 電池やスプレー、お酒は入っていますか？
      pronunciation: denchi ya supurē, osake wa haitte imasu ka
      english: Are there any batteries, aerosols or alcohol inside?
      responses:
        - target: どれも入っていません。
          pronunciation: dore mo haitte imasen
          meaning: None of those.
        - target: 電池が入っています。
          pronunciation: denchi ga haitte imasu
          meaning: There’s a battery.
    ask-post-office:
      intent: ask_post_office
      target: 郵便局はどこですか？
      pronunciation: yūbinkyoku wa doko desu ka
      english: Where’s the post office?
      responses:
        - target: 次の信号の角です。
          pronunciation: tsugi no shingō no kado desu
          audioText: 次の信号のかどです。
          meaning: On the corner at the next lights.
        - target: 今日は閉まっていますよ。
          pronunciation: kyō wa shimatte imasu yo
          audioText: きょうは閉まっていますよ。
          meaning: It’s closed today.
    buy-stamps:
      intent: buy_stamps
      target: 海外に送るハガキ用の切手を{stamps}ください。
      pronunciation: kaigai ni okuru hagakiyō no kitte o {stamps} kudasai
      english: '{stamps} at the overseas postcard rate, please.'
      slots: {stamps: stamps}
      responses:
        - target: 記念切手もございますが、いかがですか？
          pronunciation: kinen kitte mo gozaimasu ga, ikaga desu ka
          meaning: Would you like commemorative ones?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: 普通の切手で大丈夫です。
              pronunciation: futsū no kitte de daijōbu desu
              english: Ordinary ones are fine.
        - target: 「エアメール」と書いてくださいね。
          pronunciation: eamēru to kaite kudasai ne
          meaning: Remember to write “air mail”.
    send-parcel:
      intent: send_parcel
      target: この小包を{country}に送りたいです。
      pronunciation: kono kozutsumi o {country} ni okuritai desu
      english: I’d like to send this parcel to {country}.
      slots: {country: country}
      responses:
        - target: 航空便と船便、どちらになさいますか？
          pronunciation: kōkūbin to funabin, dochira ni nasaimasu ka
          audioText: 航空便とふなびん、どちらになさいますか？
          meaning: By air or by sea?
          answers:
            - target: 航空便でお願いします。
              pronunciation: kōkūbin de onegai shimasu
              english: By air, please.
            - target: 安いほうでお願いします。
              pronunciation: yasui hō de onegai shimasu
              english: Whichever is cheaper.
        - target: 先にネットでラベルを作ってください。
          pronunciation: saki ni netto de raberu o tsukutte kudasai
          meaning: Please create the label online first.
    ask-box:
      target: 送るための箱は買えますか？
      pronunciation: okuru tame no hako wa kaemasu ka
      english: Can I buy a box to send it in?
      responses:
        - target: はい、サイズをお選びください。
          pronunciation: hai, saizu o oerabi kudasai
          meaning: Yes, choose a size.
        - target: その大きさの箱はございません。
          pronunciation: sono ōkisa no hako wa gozaimasen
          meaning: We have no box of that size.
    ask-tracked-post:
      intent: ask_tracked_post
      target: 追跡できる方法で送れますか？
      pronunciation: tsuiseki dekiru hōhō de okuremasu ka
      english: Can I send it with tracking?
      responses:
        - target: EMSなら追跡できます。
          pronunciation: īemuesu nara tsuiseki dekimasu
          meaning: You can track it if it goes by EMS.
        - target: その国への追跡はできません。
          pronunciation: sono kuni e no tsuiseki wa dekimasen
          meaning: There’s no tracking to that country.
    ask-delivery-time:
      intent: ask_delivery_time
      target: 何日で届きますか？
      pronunciation: nannichi de todokimasu ka
      audioText: なんにちで届きますか？
      english: How many days will it take?
      responses:
        - target: 一週間ほどです。
          pronunciation: isshūkan hodo desu
          audioText: いっしゅうかんほどです。
          meaning: About a week.
        - target: 船便だと二、三か月かかります。
          pronunciation: funabin da to ni, sankagetsu kakarimasu
          audioText: ふなびんだとにさんかげつかかります。
          meaning: By sea it takes two or three months.
    ask-postbox:
      target: ポストはどこですか？
      pronunciation: posuto wa doko desu ka
      english: Where’s the postbox?
      responses:
        - target: 入口を出て、すぐ右です。
          pronunciation: iriguchi o dete, sugu migi desu
          audioText: いりぐちを出て、すぐ右です。
          meaning: Just to the right outside the entrance.
        - target: こちらでお預かりしますよ。
          pronunciation: kochira de oazukari shimasu yo
          meaning: I can take it here.
    ask-print-document:
      intent: ask_print_document
      target: 書類はどこで印刷できますか？
      pronunciation: shorui wa doko de insatsu dekimasu ka
      english: Where can I print a document?
      responses:
        - target: コンビニのコピー機でできます。
          pronunciation: konbini no kopīki de dekimasu
          meaning: On the copier in a convenience store.
        - target: ホテルのフロントに聞いてみてください。
          pronunciation: hoteru no furonto ni kiite mite kudasai
          meaning: Try asking at your hotel’s front desk.
  Payments and refunds:
    ask-local-currency:
      intent: ask_local_currency
      target: 日本円で決済してください。
      pronunciation: nihon’en de kessai shite kudasai
      english: Please charge me in yen.
      responses:
        - target: かしこまりました。
          pronunciation: kashikomarimashita
          meaning: Certainly.
        - target: 画面で円を選んでください。
          pronunciation: gamen de en o erande kudasai
          meaning: Please choose yen on the screen.
    report-wrong-change:
      intent: report_wrong_change
      target: お釣りが違うようです。
      pronunciation: otsuri ga chigau yō desu
      english: I think the change is wrong.
      responses:
        - target: 失礼しました。数え直します。
          pronunciation: shitsurei shimashita. kazoenaoshimasu
          meaning: I’m sorry. I’ll count it again.
        - target: レシートを見せてください。
          pronunciation: reshīto o misete kudasai
          meaning: Please show me the receipt.
    report-double-charge:
      intent: report_double_charge
      target: カードに二重に請求されています。
      pronunciation: kādo ni nijū ni seikyū sarete imasu
      english: My card has been charged twice.
      responses:
        - target: 申し訳ありません。片方を取り消します。
          pronunciation: mōshiwake arimasen. katahō o torikeshimasu
          meaning: I’m very sorry. I’ll cancel one of them.
        - target: カード会社にお問い合わせください。
          pronunciation: kādo gaisha ni otoiawase kudasai
          meaning: Please contact your card company.
    ask-money-back:
      intent: ask_money_back
      target: 返金をお願いします。
      pronunciation: henkin o onegai shimasu
      english: I’d like my money back.
      responses:
        - target: レシートを見せてください。
          pronunciation: reshīto o misete kudasai
          meaning: Please show me the receipt.
        - target: 申し訳ありませんが、できかねます。
          pronunciation: mōshiwake arimasen ga, dekikanemasu
          meaning: I’m afraid we can’t do that.
    ask-company-invoice:
      intent: ask_company_invoice
      target: 会社名で領収書をいただけますか？
      pronunciation: kaishamei de ryōshūsho o itadakemasu ka
      english: Could I have a formal receipt in my company’s name?
      responses:
        - target: こちらに会社名をお書きください。
          pronunciation: kochira ni kaishamei o okaki kudasai
          meaning: Please write the company’s name here.
        - target: すみません、レシートしか出せません。
          pronunciation: sumimasen, reshīto shika dasemasen
          meaning: Sorry, we can only give till receipts.
