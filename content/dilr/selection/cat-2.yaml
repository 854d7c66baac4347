- id: selection-cat-2-s1
  passage: |
    A college must hold seven examinations, Accounts, Banking, Costing, Data, Economics, Finance and Governance, over Monday, Tuesday and Wednesday. Each examination is held once, and any number can be held on a day, but no student may have two examinations on the same day. The students are in five batches.

    | Batch | Examinations taken |
    |---|---|
    | 1 | Accounts, Banking, Costing |
    | 2 | Banking, Costing, Data |
    | 3 | Data, Economics |
    | 4 | Economics, Finance |
    | 5 | Costing, Finance, Governance |

    Data must be held on an earlier day than Economics. Governance cannot be held on Wednesday.
  questions:
    - id: selection-cat-2-s1-1
      difficulty: 2
      stem: |
        Which two examinations must be held on the same day?
      options:
        - 'Costing and Economics'
        - 'Accounts and Finance'
        - 'Accounts and Data'
        - 'Banking and Governance'
      answer: C
      explanation: |
        Batches 1 and 2 force Accounts and Data on to the same day, and Batch 5 puts Finance and Governance on that day and Banking's day, in either order. By initials, the groups are ADF, BEG, C or ADF, BG, CE or ADG, BF, CE. The two date rules leave six timetables, from Monday: ADF/BEG/C, ADF/BG/CE, BG/ADF/CE, ADG/BF/CE, ADG/CE/BF and BF/ADG/CE. Only Accounts and Data are always together; Costing and Economics are apart in the first timetable.
    - id: selection-cat-2-s1-2
      difficulty: 3
      stem: |
        How many different timetables are possible?
      options: ['6', '7', '8', '9']
      answer: A
      explanation: |
        Batches 1 and 2 force Accounts and Data on to the same day, and Batch 5 puts Finance and Governance on that day and Banking's day, in either order. By initials, the groups are ADF, BEG, C or ADF, BG, CE or ADG, BF, CE. The two date rules leave six timetables, from Monday: ADF/BEG/C, ADF/BG/CE, BG/ADF/CE, ADG/BF/CE, ADG/CE/BF and BF/ADG/CE. There are six; 9 applies the rule on Data and Economics but not the one on Governance.
    - id: selection-cat-2-s1-3
      difficulty: 3
      stem: |
        If only one examination is held on Wednesday, which examinations are held on Tuesday?
      options:
        - 'Banking, Finance and Governance'
        - 'Banking, Economics and Governance'
        - 'Accounts, Data and Governance'
        - 'Accounts, Data and Finance'
      answer: B
      explanation: |
        Batches 1 and 2 force Accounts and Data on to the same day, and Batch 5 puts Finance and Governance on that day and Banking's day, in either order. By initials, the groups are ADF, BEG, C or ADF, BG, CE or ADG, BF, CE. The two date rules leave six timetables, from Monday: ADF/BEG/C, ADF/BG/CE, BG/ADF/CE, ADG/BF/CE, ADG/CE/BF and BF/ADG/CE. Costing is alone only in the first timetable, which has Banking, Economics and Governance on Tuesday. Accounts, Data and Finance must be on Monday there, so that Data precedes Economics.
    - id: selection-cat-2-s1-4
      difficulty: 3
      stem: |
        Which of these is impossible?
      options:
        - 'Finance is held on Wednesday'
        - 'Costing is held on Tuesday'
        - 'Costing is held on Monday'
        - 'Accounts is held on Tuesday'
      answer: C
      explanation: |
        Batches 1 and 2 force Accounts and Data on to the same day, and Batch 5 puts Finance and Governance on that day and Banking's day, in either order. By initials, the groups are ADF, BEG, C or ADF, BG, CE or ADG, BF, CE. The two date rules leave six timetables, from Monday: ADF/BEG/C, ADF/BG/CE, BG/ADF/CE, ADG/BF/CE, ADG/CE/BF and BF/ADG/CE. Costing is never on Monday. Finance on Wednesday is rare, but it happens in ADG/CE/BF.
    - id: selection-cat-2-s1-5
      difficulty: 3
      stem: |
        Batch 3 asks for a free day between its two examinations, and Batch 4 asks for the same. If both requests are met, which examinations are held on Tuesday?
      options:
        - 'Accounts, Data and Finance'
        - 'Costing and Economics'
        - 'Banking and Finance'
        - 'Banking and Governance'
      answer: D
      explanation: |
        Batches 1 and 2 force Accounts and Data on to the same day, and Batch 5 puts Finance and Governance on that day and Banking's day, in either order. By initials, the groups are ADF, BEG, C or ADF, BG, CE or ADG, BF, CE. The two date rules leave six timetables, from Monday: ADF/BEG/C, ADF/BG/CE, BG/ADF/CE, ADG/BF/CE, ADG/CE/BF and BF/ADG/CE. Economics must be on Wednesday with both Data and Finance on Monday, which is ADF/BG/CE. Banking and Finance on Tuesday meets only Batch 3's request.
