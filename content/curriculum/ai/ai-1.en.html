<p>
  A generative tool can give you dozens of polished pictures before you finish your coffee. The polish tempts
  you to treat them as solutions, although the tool has never met your client or seen the shelf. To use it
  well, you need a simple idea of how it works and a clear decision about what to hand over.
</p>
<h2>Where the result comes from</h2>
<p>
  A generative model learns patterns from a large body of text or images, and produces something that fits
  those patterns and your request. Three consequences matter to a designer. A general request tends to produce
  the familiar. Subjects that were scarce in training tend to come out worse. And mistakes arrive with the
  same finish as correct answers.
</p>
<p>
  Ask for an Arab city and you may get domes, lanterns and dunes collected from distant countries and
  centuries. The picture convinces a stranger and puzzles a resident. You will notice only if you know what
  Amman, Oran or Muscat looks like.
</p>
<h2>Where it helps</h2>
<ul>
  <li><strong>Exploration:</strong> trying moods, lighting and viewpoints before committing.</li>
  <li><strong>Drafts:</strong> a quick storyboard, or text of varied lengths to test an interface.</li>
  <li><strong>Repetitive work:</strong> removing a background or extending a picture for another format.</li>
  <li>
    <strong>Review:</strong> suggesting questions that the brief missed, or objections a client may raise.
  </li>
</ul>
<p>
  In each case you can check the result quickly, and an error costs little. As checking gets harder or errors
  get dearer, rely on the tool less. A historical claim needs a source that you have opened yourself, and a
  simulated user cannot replace an interview with a real one.
</p>
<h2>Think before you generate</h2>
<p>
  The first picture you see pulls later ideas towards it, and you end up adjusting it instead of looking
  elsewhere. Write the brief and sketch first, then open the tool with a specific question. Set three criteria
  and a time limit, because generating another image is always easier than deciding.
</p>
<p>
  Count all the time involved: prompting, sorting, correcting and rebuilding the file. A picture made of six
  simple shapes may be quicker to draw, and will be editable when the client wants one thing moved. When your
  aim is to learn a skill, do the exercise yourself. That practice builds the eye that judges the results.
</p>
<p>
  After each project, note where the tool saved time and where it lost it. Tools change quickly, and your own
  record is a better guide than the selected examples in their advertising.
</p>
<blockquote><p>Do not give a tool work whose result you cannot judge.</p></blockquote>
<h2>Exercise</h2>
<ol>
  <li>Choose a subject for a poster about your city and write three criteria for success.</li>
  <li>Sketch six ideas in 15 minutes, then generate six in the same time.</li>
  <li>Score all twelve, and mark every detail that does not belong to your city.</li>
  <li>Post the best of each set, saying which was generated and what the tool really contributed.</li>
</ol>
